import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChoicePanel, ListItem, ListSurface, Stack } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { changeUser, choosePreferences } from '@/src/store/actions/device';
import { selectLanguage, selectMainCurrency } from '@/src/store/selectors/user';
import { CurrencyChooser, useCurrencyName } from './currency-chooser';
import { LANGUAGE_NAMES, LanguageChooser } from './language-chooser';

const THEMES = ['system', 'light', 'dark'] as const;

export function GeneralSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const currencyName = useCurrencyName();
  const currency = useAppSelector(selectMainCurrency);
  const language = useAppSelector(selectLanguage);
  const theme = useAppSelector(({ device }) => device.preferences.theme);
  const [open, setOpen] = useState<'currency' | 'language' | 'theme' | null>(null);
  const close = () => setOpen(null);

  return (
    <Stack gap="sm">
      <Caption>{t('settings.general')}</Caption>
      <ListSurface>
        <ListItem
          icon="cash"
          title={t('settings.mainCurrency')}
          detail={currencyName(currency)}
          onPress={() => setOpen('currency')}
        />
        <ListItem
          icon="language"
          title={t('settings.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setOpen('language')}
        />
        <ListItem
          icon="contrast"
          title={t('settings.theme')}
          detail={t(`settings.themes.${theme}`)}
          onPress={() => setOpen('theme')}
        />
      </ListSurface>
      {open === 'currency' && (
        <CurrencyChooser
          title={t('settings.mainCurrency')}
          value={currency}
          onChoose={(mainCurrency) => void attempt(dispatch(changeUser({ mainCurrency })))}
          onClose={close}
        />
      )}
      {open === 'language' && <LanguageChooser onClose={close} />}
      {open === 'theme' && (
        <ChoicePanel
          title={t('settings.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChoose={(chosen) => void attempt(dispatch(choosePreferences({ theme: chosen })))}
          onClose={close}
        />
      )}
    </Stack>
  );
}
