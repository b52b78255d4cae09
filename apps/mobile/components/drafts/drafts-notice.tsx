import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Glyph, Label, Tappable } from '@/components/ui';
import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectDraftCount } from '@/src/store/selectors/drafts';

/** Home's count of the drafts that are waiting. */
export function DraftsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useAppSelector(selectDraftCount);
  if (count === 0) return null;
  return (
    <Tappable role="link" style={styles.notice} onPress={() => navigation.navigate('Drafts')}>
      <Glyph icon="file-tray-full" tone="accent" />
      <Label variant="control" tone="accent" style={styles.words}>
        {t('drafts.waiting', { count })}
      </Label>
      <Glyph icon="chevron-forward" size={18} tone="accent" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    minHeight: SIZE.target + SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: tint(palette.accent, palette),
  },
  words: { flex: 1 },
}));
