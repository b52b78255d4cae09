import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, Stack, useConfirm } from '@/components/ui';
import { useOnce } from '@/hooks/use-once';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteUser } from '@/src/store/actions/sharing';

/** Asks twice. The last button never lies where the dialog's was, so a double tap deletes nothing. */
export function DeletionSteps({ warning }: { warning: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const once = useOnce();
  const [step, setStep] = useState<'first' | 'last' | 'deleting'>('first');

  const begin = async () => {
    if (await confirm({ title: t('deletion.firstTitle'), message: warning, action: t('deletion.goOn') }))
      setStep('last');
  };
  const finish = () => {
    setStep('deleting');
    return attempt(dispatch(deleteUser()).finally(() => setStep('last')));
  };

  if (step === 'first') {
    return <ActionButton tone="expense" label={t('deletion.start')} onPress={() => void begin()} />;
  }
  const busy = step === 'deleting';
  return (
    <Stack gap="sm">
      <Banner tone="expense" icon="alert-circle" message={t('deletion.lastMessage')} />
      <ActionButton
        quiet
        tone="text"
        label={t('deletion.keep')}
        disabled={busy}
        onPress={() => setStep('first')}
      />
      <ActionButton tone="expense" label={t('deletion.forGood')} busy={busy} onPress={() => once(finish)} />
    </Stack>
  );
}
