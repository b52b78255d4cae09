import { MOST_DRAFTS } from '@cardfold/core/drafts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyNotice } from '@/components/ui';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectDraftCount, selectObstacle } from '@/src/store/selectors/drafts';

function MissedWarning() {
  const { t } = useTranslation();
  const missed = useAppSelector(({ drafts }) => drafts.missed);
  return missed && <Banner tone="expense" icon="alert-circle" message={t('drafts.missed')} />;
}

/** Above the list: why a payment may be missing from it. */
export function DraftWarnings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = useAppSelector(selectObstacle);
  const full = useAppSelector(selectDraftCount) >= MOST_DRAFTS;
  return (
    <>
      <MissedWarning />
      {full && <Banner tone="warning" icon="warning" message={t('drafts.full')} />}
      {obstacle && obstacle !== 'off' && (
        <Banner
          tone="warning"
          icon="warning"
          message={t(`drafts.obstacles.${obstacle}`)}
          action={{ label: t('drafts.fix'), onPress: () => navigation.navigate('DraftSettings') }}
        />
      )}
    </>
  );
}

/** In place of the list: why it is empty, and what to do about it. */
export function NoDrafts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obstacle = useAppSelector(selectObstacle);
  const source = useApp().services.notificationSource;
  const toSettings = (label: string) => ({ label, onPress: () => navigation.navigate('DraftSettings') });

  return (
    <>
      <MissedWarning />
      {!source ? (
        <EmptyNotice
          icon="logo-android"
          title={t('drafts.needsAndroid')}
          message={t('drafts.needsAndroidWhy')}
          action={toSettings(t('drafts.howItWorks'))}
        />
      ) : obstacle === 'off' ? (
        <EmptyNotice
          icon="notifications"
          title={t('drafts.offTitle')}
          message={t('drafts.obstacles.off')}
          action={toSettings(t('drafts.setUp'))}
        />
      ) : obstacle ? (
        <EmptyNotice
          icon="notifications-off"
          title={t('drafts.blockedTitle')}
          message={t(`drafts.obstacles.${obstacle}`)}
          action={toSettings(t('drafts.fix'))}
        />
      ) : (
        <EmptyNotice
          icon="checkmark-done"
          title={t('drafts.emptyTitle')}
          message={t('drafts.emptyMessage')}
        />
      )}
    </>
  );
}
