import { useTranslation } from 'react-i18next';
import { useAsk } from '@/components/ui';

/** Follows a request to Android. If it is refused, the user is told how to do it by hand. */
export function useSystemCall() {
  const { t } = useTranslation();
  const ask = useAsk();
  return (request: Promise<void>): void =>
    void request.catch(() => ask({ title: t('failures.title'), message: t('drafting.byHand'), choices: [] }));
}
