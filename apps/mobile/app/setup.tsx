import { isCurrency } from '@cardfold/core/money';
import { put, type Change } from '@cardfold/core/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstAccount } from '@/components/accounts/first-account';
import { CurrencyChooser, useCurrencyName } from '@/components/settings/currency-chooser';
import { LANGUAGE_NAMES, LanguageChooser } from '@/components/settings/language-chooser';
import { Welcome } from '@/components/sign-in/welcome';
import { ActionButton, ChoiceBox, LinkButton, Stack } from '@/components/ui';
import { useAttempt, useSave } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { endSession } from '@/src/store/actions/session';
import { selectLanguage, selectUser } from '@/src/store/selectors/user';

const USUAL_CURRENCY = { en: 'USD', de: 'EUR', fr: 'EUR', tr: 'TRY', ru: 'RUB' };

export function SetupPage() {
  const { t } = useTranslation();
  const save = useSave();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const currencyName = useCurrencyName();
  const user = useAppSelector(selectUser);
  const language = useAppSelector(selectLanguage);
  const regional = useAppSelector(({ device }) => device.locale.currency);
  const [chosen, setChosen] = useState(regional && isCurrency(regional) ? regional : null);
  const [open, setOpen] = useState<'currency' | 'language' | 'account' | null>(null);
  if (!user) return null;

  const mainCurrency = chosen ?? USUAL_CURRENCY[language];
  const finish = (more: Change[]) =>
    save([put('user', { ...user, mainCurrency, language, setupDone: true }), ...more]);
  const close = () => setOpen(null);

  if (open === 'account') {
    return (
      <Welcome title={t('setup.accountTitle')} message={t('setup.accountMessage')}>
        <FirstAccount currency={mainCurrency} onSave={finish} />
        <LinkButton label={t('common.back')} onPress={close} />
      </Welcome>
    );
  }
  return (
    <Welcome title={t('setup.title')} message={t('setup.message')}>
      <ChoiceBox
        label={t('settings.language')}
        icon="language"
        value={LANGUAGE_NAMES[language]}
        onPress={() => setOpen('language')}
      />
      <ChoiceBox
        label={t('settings.mainCurrency')}
        hint={t('setup.currencyHint')}
        icon="cash-outline"
        value={currencyName(mainCurrency)}
        onPress={() => setOpen('currency')}
      />
      <Stack gap="sm">
        <ActionButton label={t('setup.addAccount')} onPress={() => setOpen('account')} />
        <ActionButton quiet label={t('setup.later')} onPress={() => void finish([])} />
        <LinkButton
          tone="secondary"
          label={t('settings.signOut')}
          onPress={() => void attempt(dispatch(endSession('signedOut')))}
        />
      </Stack>
      {open === 'language' && <LanguageChooser onClose={close} />}
      {open === 'currency' && (
        <CurrencyChooser
          title={t('settings.mainCurrency')}
          value={mainCurrency}
          onChoose={setChosen}
          onClose={close}
        />
      )}
    </Welcome>
  );
}
