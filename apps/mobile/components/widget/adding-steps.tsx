import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ActionButton, Inline, Label, Section, Surface, useToast } from '@/components/ui';
import { RADIUS, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-look';
import type { WidgetHost } from '@/src/services/widget-host';

const STEPS =
  Platform.OS === 'ios'
    ? (['hold', 'findIos', 'placeIos'] as const)
    : (['hold', 'findAndroid', 'placeAndroid'] as const);

export function AddingSteps({ pin }: Pick<WidgetHost, 'pin'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const add = async () => {
    if (!(await pin?.().catch(() => false))) toast(t('widget.page.pinRefused'));
  };
  return (
    <Section title={t('widget.page.howTo')}>
      <Surface>
        {STEPS.map((step, at) => (
          <Inline key={step} gap="md">
            <View style={styles.number}>
              <Label variant="control" tone="accent">
                {at + 1}
              </Label>
            </View>
            <Label variant="detail">{t(`widget.page.steps.${step}`)}</Label>
          </Inline>
        ))}
      </Surface>
      {pin && <ActionButton icon="add" label={t('widget.page.pin')} onPress={() => void add()} />}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tint(palette.accent, palette),
  },
}));
