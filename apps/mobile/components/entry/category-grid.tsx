import type { Id } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Tappable } from '@/components/ui';
import { RADIUS, tint } from '@/constants/theme';
import type { ShownCategory } from '@/hooks/use-categories';
import { themedStyles, useLargeText } from '@/hooks/use-look';
import type { EntryState } from './use-entry-input';

interface CategoryGridProps extends Pick<EntryState, 'change'> {
  categories: ShownCategory[];
  value: Id | null;
}

export function CategoryGrid({ categories, value, change }: CategoryGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View role="radiogroup" aria-label={t('common.category')} style={styles.grid}>
      {categories.map(({ id, label, icon, color }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === value}
          haptic
          onPress={() => change({ categoryId: id })}
          style={[styles.tile, large && styles.half, id === value && styles.chosen]}
        >
          <Glyph icon={icon} size={22} color={color} />
          <Label
            variant="small"
            tone={id === value ? 'accent' : 'text'}
            numberOfLines={1}
            style={styles.name}
          >
            {label}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 180 },
  tile: {
    width: '25%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  half: { width: '50%' },
  chosen: { borderColor: palette.accent, backgroundColor: tint(palette.accent, palette) },
  name: { letterSpacing: -0.2 },
}));
