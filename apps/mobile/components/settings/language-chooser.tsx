import { LANGUAGES, type Language } from '@cardfold/core/text';
import { useTranslation } from 'react-i18next';
import { ChoicePanel } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { chooseLanguage } from '@/src/store/actions/device';
import { selectLanguage } from '@/src/store/selectors/user';

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  tr: 'Türkçe',
  ru: 'Русский',
};

export function LanguageChooser({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (
    <ChoicePanel
      title={t('settings.language')}
      choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useAppSelector(selectLanguage)}
      onChoose={(language) => void attempt(dispatch(chooseLanguage(language)))}
      onClose={onClose}
    />
  );
}
