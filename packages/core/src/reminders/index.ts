export { agendaOf, MOST_COUNTED, reminderListOf, standingAt, waitingCount } from './agenda.ts';
export * from './alarms.ts';
export * from './edits.ts';
export { firstOpen, titleOf, type Occurrence } from './occurrences.ts';
export * from './payment.ts';
export * from './reminder-form.ts';
export {
  daysFrom,
  isAfter,
  momentOf,
  onAPlainDay,
  startOf,
  timeOf,
  wallClockOf,
  type Time,
  type WallClock,
} from './schedule.ts';
