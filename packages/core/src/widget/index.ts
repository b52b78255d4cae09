export { amountsChosen, amountsUnder, type AmountsChoice } from './amounts.ts';
export type { CardLine, Figure, FiguresFace, NoticeFace, ReminderLine, Target, WidgetFace } from './face.ts';
export {
  addsNothing,
  faceOn,
  SNAPSHOT_VERSION,
  snapshotOf,
  widgetEntries,
  type WidgetEntry,
  type WidgetSnapshot,
  type WidgetSource,
} from './snapshot.ts';
