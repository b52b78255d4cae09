import { useTranslation } from 'react-i18next';
import { ActionButton, Banner, Glyph, Label, ListItem, ListSurface } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import type { NotificationSource } from '@/src/services/notification-source';
import { selectDrafting, selectObstacle } from '@/src/store/selectors/drafts';
import { useSystemCall } from './use-system-call';

const MARKS = {
  yes: <Glyph icon="checkmark-circle" tone="income" size={24} />,
  no: <Glyph icon="alert-circle" tone="warning" size={24} />,
  idle: <Glyph icon="pause-circle" size={24} />,
};

/** Whether access is granted, whether notifications arrive, and how many were dropped. */
export function ListenerHealth({ source }: { source: NotificationSource }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const call = useSystemCall();
  const obstacle = useAppSelector(selectObstacle);
  const { secrets } = useAppSelector(selectDrafting);
  const access = obstacle === 'noAccess' ? 'no' : 'yes';
  const connection = obstacle === null ? 'yes' : obstacle === 'disconnected' ? 'no' : 'idle';

  return (
    <>
      <ListSurface>
        <ListItem
          leading={MARKS[access]}
          title={t('drafting.accessTitle')}
          detail={t(`drafting.access.${access}`)}
          onPress={() => call(source.openAccessSettings())}
        />
        <ListItem
          leading={MARKS[connection]}
          title={t('drafting.connectionTitle')}
          detail={t(`drafting.connection.${connection}`)}
        >
          {connection === 'no' && (
            <ActionButton
              quiet
              compact
              icon="refresh"
              label={t('drafting.reconnect')}
              onPress={() => call(source.rebind())}
            />
          )}
        </ListItem>
        <ListItem
          testID="secrets-dropped"
          leading={<Glyph icon="shield-checkmark" tone="accent" size={24} />}
          title={t('drafting.secrets')}
          detail={t('drafting.secretsDetail')}
          trailing={<Label variant="figure">{secrets.toLocaleString(locale)}</Label>}
        />
      </ListSurface>
      {access === 'no' && (
        <Banner
          tone="secondary"
          message={t('drafting.restricted')}
          action={{ label: t('drafting.openAppInfo'), onPress: () => call(source.openAppInfo()) }}
        />
      )}
    </>
  );
}
