import { widgetEntries } from '@cardfold/core/widget';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Segments, Stack } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-look';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectWidgetSource } from '@/src/store/selectors/widget';
import { INKS } from '@/widgets/inks';
import { layoutOf, WIDGET_SIZES } from '@/widgets/layout';
import { PaintedPart } from './painted-part';

type Size = keyof typeof WIDGET_SIZES;

const SIZES = Object.keys(WIDGET_SIZES) as Size[];

/** The widget as it is now, with the user's own figures. */
export function WidgetPreview() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = usePalette();
  const { i18n, services } = useApp();
  const room = Math.floor(useWindowDimensions().width) - 2 * (SPACE.gutter + SPACE.sm);
  const [size, setSize] = useState<Size>('medium');
  const source = useAppSelector((state) => selectWidgetSource(state, i18n));
  const [today] = widgetEntries(source, services.now());
  const { width, height } = WIDGET_SIZES[size];

  return (
    <Stack>
      <Segments
        label={t('widget.page.size')}
        options={SIZES.map((value) => ({ value, label: t(`widget.page.sizes.${value}`) }))}
        value={size}
        onChange={setSize}
      />
      {today && (
        <View
          accessible
          role="img"
          aria-label={`${t('widget.page.preview')}. ${today.face.spoken}`}
          style={styles.stage}
        >
          <PaintedPart
            part={layoutOf(
              today.face,
              { width: Math.min(width, room), height },
              dark ? INKS.dark : INKS.light,
            )}
          />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: {
    alignItems: 'center',
    paddingVertical: SPACE.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.border,
  },
}));
