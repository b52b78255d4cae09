import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, Badge, Glyph, Label, Tappable } from '@/components/ui';
import {
  isTab,
  SECTION_NAMES,
  SECTIONS,
  TABS,
  type SectionName,
  type TabName,
} from '@/constants/destinations';
import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectDraftCount } from '@/src/store/selectors/drafts';
import { Brand } from './brand';

const MAIN = ['Home', 'Transactions', 'Reports'] as const;
const ICONS = { ...TABS, ...SECTIONS };

export function Sidebar({ current }: { current: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const drafts = useAppSelector(selectDraftCount);

  const link = (name: TabName | SectionName) => {
    const here = name === current;
    const go = () =>
      isTab(name)
        ? navigation.navigate('Tabs', { screen: name }, { pop: true })
        : navigation.navigate(name, undefined, { pop: true });
    return (
      <Tappable
        key={name}
        role="link"
        aria-current={here ? 'page' : undefined}
        onPress={go}
        style={[styles.link, here && styles.here]}
      >
        <Glyph icon={here ? ICONS[name] : `${ICONS[name]}-outline`} tone={here ? 'accent' : 'secondary'} />
        <Label variant="control" tone={here ? 'accent' : 'text'} style={styles.name}>
          {t(`places.${name}`)}
        </Label>
        {name === 'Drafts' && drafts > 0 && <Badge tone="accent" label={String(drafts)} />}
      </Tappable>
    );
  };

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Brand />
        <ActionButton
          compact
          icon="add"
          label={t('entry.newTitle')}
          onPress={() => navigation.navigate('Entry')}
        />
        <View>
          {MAIN.map(link)}
          <View style={styles.divider} />
          {SECTION_NAMES.map(link)}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  sidebar: {
    width: SIZE.sidebar,
    backgroundColor: palette.card,
    borderRightWidth: 1,
    borderColor: palette.border,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.xl, gap: SPACE.gutter },
  link: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.tile,
  },
  here: { backgroundColor: tint(palette.accent, palette) },
  name: { flex: 1 },
  divider: { height: 1, margin: SPACE.md, backgroundColor: palette.border },
}));
