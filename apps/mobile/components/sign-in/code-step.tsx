import { CODE_LENGTH } from '@cardfold/core/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Inline, LinkButton, TextBox, useProblemText } from '@/components/ui';
import { font } from '@/constants/fonts';
import { useOnce } from '@/hooks/use-once';
import { useAppDispatch } from '@/hooks/use-store';
import { failureOf } from '@/src/services/backend';
import { requestCode, signIn } from '@/src/store/actions/session';

/** A pasted sentence can hold other numbers beside the code. */
const digitsOf = (text: string) => /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '');

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  const once = useOnce();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [resent, setResent] = useState(false);

  const verify = (digits: string) =>
    once(async () => {
      setBusy(true);
      const failure = await dispatch(signIn({ email, code: digits })).then(() => null, failureOf);
      setBusy(false);
      if (failure) setProblem(`failures.${failure}`);
      if (failure === 'wrongCode') setCode('');
      return !failure;
    });

  const type = (text: string) => {
    const digits = digitsOf(text);
    setCode(digits);
    setProblem(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) verify(digits);
  };

  const submit = () => (code.length === CODE_LENGTH ? verify(code) : setProblem('notACode'));

  const resend = async () => {
    const failure = await dispatch(requestCode(email)).then(() => null, failureOf);
    setCode('');
    setResent(!failure);
    setProblem(failure ? `failures.${failure}` : undefined);
  };

  return (
    <>
      <TextBox
        label={t('signIn.code')}
        hint={t(resent ? 'signIn.resent' : 'signIn.codeHint')}
        error={problemText(problem)}
        value={code}
        onChangeText={type}
        onSubmitEditing={submit}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <ActionButton label={t('signIn.submit')} busy={busy} onPress={submit} />
      <Inline spread wrap>
        <LinkButton label={t('signIn.resend')} onPress={() => void resend()} />
        <LinkButton label={t('signIn.otherAddress')} tone="secondary" onPress={onBack} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...font(700), fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
