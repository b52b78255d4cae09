import { codeRequestSchema } from '@cardfold/core/protocol';
import { useTranslation } from 'react-i18next';
import { ActionButton, FormText } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppDispatch } from '@/hooks/use-store';
import { failureOf } from '@/src/services/backend';
import { requestCode } from '@/src/store/actions/session';

export function AddressStep({ initial, onSent }: { initial: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, submit, setError, isSubmitting } = useSchemaForm(() => codeRequestSchema, {
    email: initial,
  });

  const send = () =>
    submit(async ({ email }) => {
      const failure = await dispatch(requestCode(email)).then(() => null, failureOf);
      if (failure) setError('email', { message: `failures.${failure}` });
      else onSent(email);
      return !failure;
    });

  return (
    <>
      <FormText
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <ActionButton label={t('signIn.sendCode')} busy={isSubmitting} onPress={send} />
    </>
  );
}
