import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GeneralSettings } from '@/components/settings/general-settings';
import { Caption, ListItem, ListSurface, Page, Stack, Tile, useConfirm } from '@/components/ui';
import { HERO } from '@/constants/theme';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { endSession } from '@/src/store/actions/session';
import { selectOutbox } from '@/src/store/selectors/books';
import { selectUser } from '@/src/store/selectors/user';

const GROUPS = [
  {
    title: 'settings.thisDevice',
    links: [
      ['LockSettings', 'lock-closed'],
      ['DraftSettings', 'notifications'],
      ['WidgetSettings', 'apps'],
    ],
  },
  {
    title: 'settings.yourData',
    links: [
      ['Categories', 'pricetags'],
      ['Export', 'download'],
      ['About', 'shield-checkmark'],
    ],
  },
] as const;

export function SettingsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  const unsent = useAppSelector((state) => selectOutbox(state).length);

  const signOut = async () => {
    const message = unsent > 0 ? t('settings.signOutLoses', { count: unsent }) : t('settings.signOutMessage');
    if (await confirm({ title: t('settings.signOutTitle'), message, action: t('settings.signOut') })) {
      await attempt(dispatch(endSession('signedOut')));
    }
  };

  return (
    <Page title={t('places.Settings')}>
      <ListSurface>
        <ListItem
          leading={<Tile solid icon="person" color={HERO.gradient[0]} />}
          title={t('settings.signedIn')}
          detail={email}
        />
      </ListSurface>
      <GeneralSettings />
      {GROUPS.map(({ title, links }) => (
        <Stack key={title} gap="sm">
          <Caption>{t(title)}</Caption>
          <ListSurface>
            {links.map(([name, icon]) => (
              <ListItem
                key={name}
                role="link"
                icon={icon}
                title={t(`places.${name}`)}
                onPress={() => navigation.navigate(name)}
              />
            ))}
          </ListSurface>
        </Stack>
      ))}
      <ListSurface>
        <ListItem
          icon="log-out"
          title={t('settings.signOut')}
          trailing={null}
          onPress={() => void signOut()}
        />
        <ListItem
          role="link"
          icon="trash"
          tone="expense"
          title={t('places.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSurface>
    </Page>
  );
}
