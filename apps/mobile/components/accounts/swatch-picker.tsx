import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, Glyph, Tappable } from '@/components/ui';
import { ACCOUNT_SWATCHES, HERO, RADIUS, SIZE } from '@/constants/theme';

const NAMES = Object.keys(ACCOUNT_SWATCHES) as (keyof typeof ACCOUNT_SWATCHES)[];

export function SwatchPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('accounts.colour')}>
      <View role="radiogroup" aria-label={t('accounts.colour')} style={styles.swatches}>
        {NAMES.map((name) => {
          const color = ACCOUNT_SWATCHES[name];
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={color === value}
              aria-label={t(`accounts.colours.${name}`)}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Glyph icon="checkmark" color={HERO.text} />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', maxWidth: SIZE.dialog },
  target: {
    flex: 1,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
