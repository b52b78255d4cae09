import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressStep } from '@/components/sign-in/address-step';
import { CodeStep } from '@/components/sign-in/code-step';
import { SessionNotices } from '@/components/sign-in/session-notices';
import { Welcome } from '@/components/sign-in/welcome';
import { Label } from '@/components/ui';

export function SignInPage() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState(false);

  if (sent) {
    return (
      <Welcome title={t('signIn.codeTitle')} message={t('signIn.codeSent', { email })}>
        <CodeStep email={email} onBack={() => setSent(false)} />
      </Welcome>
    );
  }
  return (
    <Welcome title={t('signIn.title')} message={t('signIn.tagline')}>
      <SessionNotices />
      <AddressStep
        initial={email}
        onSent={(address) => {
          setEmail(address);
          setSent(true);
        }}
      />
      <Label variant="small" tone="secondary" centered>
        {t('signIn.promise')}
      </Label>
    </Welcome>
  );
}
