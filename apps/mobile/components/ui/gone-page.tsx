import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { EmptyNotice, Waiting } from './empty-notice';
import { Page } from './page';

/** For an address that names a row which this device does not have. */
export function GonePage({ title }: { title: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const complete = useAppSelector(({ replica }) => replica.complete);
  return (
    <Page title={title}>
      {complete ? (
        <EmptyNotice
          icon="search"
          title={t('common.goneTitle')}
          message={t('common.goneMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      ) : (
        <Waiting message={t('common.loading')} />
      )}
    </Page>
  );
}
