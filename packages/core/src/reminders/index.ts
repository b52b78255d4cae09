export { agendaOf, standingOf, type Standing } from './agenda.ts';
export { followedCard, type Occurrence } from './occurrences.ts';
export { momentOf, startOf, timeOf, wallClockOf, type Time, type WallClock } from './schedule.ts';
