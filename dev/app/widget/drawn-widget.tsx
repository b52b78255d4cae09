import type { WidgetFace } from '@cardfold/core/widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { usePalette } from '@/hooks/use-look';
import { androidWidget } from '@/widgets/android-widget';
import type { Extent } from '@/widgets/parts';
import { AndroidView, type AndroidTree } from './android-view';

/** The real Android widget in each of the given sizes, on a wallpaper. */
export function DrawnWidget({
  name,
  face,
  sizes,
}: {
  name: string;
  face: WidgetFace;
  sizes: Record<string, Extent>;
}) {
  const { dark, border } = usePalette();
  return (
    <div
      style={{
        display: 'grid',
        justifyItems: 'center',
        gap: 12,
        padding: '12px 0',
        borderRadius: 24,
        background: border,
      }}
    >
      {Object.entries(sizes).map(([size, extent]) => (
        <div key={size} data-testid={`widget-${name}-${size}`}>
          <AndroidView
            tree={buildWidgetTree(androidWidget(face, extent)[dark ? 'dark' : 'light']) as AndroidTree}
          />
        </div>
      ))}
    </div>
  );
}
