import { useTranslation } from 'react-i18next';
import { Banner, Label } from '@/components/ui';
import { useApp, useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { askToNotify, scheduleReminders } from '@/src/store/actions/reminders';

/** Says why a reminder might not reach the user, and offers the way out. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { worksWhileClosed, openSettings } = useApp().services.notifier;
  const permission = useAppSelector(({ reminders }) => reminders.permission);
  const failed = useAppSelector(({ reminders }) => reminders.failed);
  const off = { tone: 'warning', icon: 'notifications-off' } as const;
  return (
    <>
      {permission === 'undetermined' && (
        <Banner
          icon="notifications"
          message={t('reminders.notAllowedYet')}
          action={{ label: t('reminders.allow'), onPress: () => void dispatch(askToNotify()) }}
        />
      )}
      {permission === 'denied' && (
        <Banner
          {...off}
          message={t(openSettings ? 'reminders.denied' : 'reminders.deniedInBrowser')}
          action={openSettings && { label: t('reminders.openSettings'), onPress: openSettings }}
        />
      )}
      {permission === 'granted' && failed && (
        <Banner
          {...off}
          message={t('reminders.notScheduled')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(scheduleReminders()) }}
        />
      )}
      {permission === 'unsupported' ? (
        <Banner {...off} message={t('reminders.unsupported')} />
      ) : (
        !worksWhileClosed && (
          <Label variant="detail" tone="secondary">
            {t('reminders.whileOpen')}
          </Label>
        )
      )}
    </>
  );
}
