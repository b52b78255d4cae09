import { onAPlainDay, wallClockOf, type Time, type WallClock } from '@cardfold/core/reminders';
import { useEffect, useState } from 'react';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { useApp } from '@/hooks/use-store';

const MINUTE_MS = 60_000;
const LOOK_EVERY_MS = 1000;

export function useTimeName() {
  const formats = useFormats();
  return (time: Time): string => formats.moment(onAPlainDay(time), 'time');
}

/** "Tomorrow, 9:00". */
export function useWhen() {
  const dayName = useDayName();
  const timeName = useTimeName();
  return ({ day, time }: WallClock): string => `${dayName(day)}, ${timeName(time)}`;
}

/** The present minute. It looks often, because a timer set for the next one would be late after a sleep. */
export function useWallClock(): WallClock {
  const { now } = useApp().services;
  const [minute, setMinute] = useState(() => Math.floor(now() / MINUTE_MS));
  useEffect(() => {
    const timer = setInterval(() => setMinute(Math.floor(now() / MINUTE_MS)), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [now]);
  return wallClockOf(minute * MINUTE_MS);
}
