import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, IconButton, Surface } from '@/components/ui';

// prettier-ignore
const ICONS = [
  'pricetag', 'basket', 'restaurant', 'cafe', 'wine', 'bus', 'car', 'bicycle', 'airplane', 'bag-handle',
  'shirt', 'home', 'hammer', 'flash', 'wifi', 'phone-portrait', 'medkit', 'barbell', 'cut', 'game-controller',
  'film', 'musical-notes', 'book', 'school', 'balloon', 'paw', 'flower', 'heart', 'umbrella', 'receipt',
  'briefcase', 'storefront', 'gift', 'trending-up', 'cash', 'shapes',
] as const;

export function IconPicker({ value, onChange }: { value: string; onChange: (icon: string) => void }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('categories.icon')}>
      <Surface>
        <View role="radiogroup" aria-label={t('categories.icon')} style={styles.grid}>
          {ICONS.map((icon) => (
            <View key={icon} style={styles.cell}>
              <IconButton
                role="radio"
                aria-checked={icon === value}
                filled={icon === value}
                icon={icon}
                tone="secondary"
                label={t(`categories.icons.${icon}`)}
                onPress={() => onChange(icon)}
              />
            </View>
          ))}
        </View>
      </Surface>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 2 },
});
