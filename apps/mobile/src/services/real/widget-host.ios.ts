import { midnightOf } from '@cardfold/core/calendar';
import { createWidget } from 'expo-widgets';
import { INKS } from '@/widgets/inks';
import { IosWidget } from '@/widgets/ios-widget';
import type { WidgetHost } from '../widget-host';
import { keepSnapshot, readSnapshot, WIDGET_NAME } from './widget-snapshot';

export function deviceWidgetHost(): WidgetHost {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    read: readSnapshot,
    async write(snapshot) {
      widget.updateTimeline(
        snapshot.entries.map(({ day, face }) => ({
          date: new Date(midnightOf(day)),
          props: { face, inks: INKS },
        })),
      );
      await keepSnapshot(snapshot);
    },
  };
}
