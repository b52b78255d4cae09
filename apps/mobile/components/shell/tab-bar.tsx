import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, Label, Tappable } from '@/components/ui';
import { TABS, type TabName } from '@/constants/destinations';
import { HERO, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/use-look';

export function TabBar({ current }: { current: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  if (useIsWide()) return null;

  const tab = (name: TabName) => {
    const here = name === current;
    const tone = here ? 'accent' : 'secondary';
    return (
      <Tappable
        role="link"
        haptic
        aria-current={here ? 'page' : undefined}
        onPress={() => navigation.navigate('Tabs', { screen: name })}
        style={styles.tab}
      >
        <Glyph icon={here ? TABS[name] : `${TABS[name]}-outline`} size={23} tone={tone} />
        <Label variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {t(`places.${name}`)}
        </Label>
      </Tappable>
    );
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tab('Home')}
      {tab('Transactions')}
      <Tappable
        haptic
        aria-label={t('entry.newTitle')}
        onPress={() => navigation.navigate('Entry')}
        style={styles.add}
      >
        <Glyph icon="add" size={30} color={HERO.text} />
      </Tappable>
      {tab('Reports')}
      {tab('More')}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -3 },
  name: { fontSize: 11, letterSpacing: -0.1 },
  add: {
    width: 52,
    height: 48,
    marginHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: HERO.gradient[0],
    boxShadow: HERO.glow,
  },
}));
