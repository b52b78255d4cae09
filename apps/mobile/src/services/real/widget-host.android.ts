import { dayOf } from '@cardfold/core/calendar';
import { faceOn, type WidgetSnapshot } from '@cardfold/core/widget';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { androidWidget } from '@/widgets/android-widget';
import type { WidgetHost } from '../widget-host';
import { keepSnapshot, readSnapshot, WIDGET_NAME } from './widget-snapshot';

const todaysFace = (snapshot: WidgetSnapshot | null) => snapshot && faceOn(snapshot, dayOf(Date.now()));

export function deviceWidgetHost(): WidgetHost {
  let latest: WidgetSnapshot | null = null;

  // Android calls this when a widget is placed or resized, and every half hour, which turns the day over.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const stored = await readSnapshot();
    const face = todaysFace(latest ?? stored);
    if (face) renderWidget(androidWidget(face, widgetInfo));
  });

  return {
    read: readSnapshot,
    async write(snapshot) {
      latest = snapshot;
      const face = todaysFace(snapshot);
      if (face)
        await requestWidgetUpdate({
          widgetName: WIDGET_NAME,
          renderWidget: (info) => androidWidget(face, info),
        });
      await keepSnapshot(snapshot);
    },
    pin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
