import { alarmsUnderWay, planAlarms, wallClockOf, type Alarm } from '@cardfold/core/reminders';
import type { i18n } from 'i18next';
import type { ScheduledReminder } from '../../services/notifier';
import { selectBooks } from '../selectors/books';
import { selectFormats } from '../selectors/formats';
import { selectLockOn } from '../selectors/lock';
import { selectMayNotify } from '../selectors/reminders';
import { notifierChanged } from '../slices/reminders';
import type { State, Thunk } from '../store';

function worded({ kind, amount, currency, ...alarm }: Alarm, state: State, { t }: i18n): ScheduledReminder {
  const sum = amount && currency && !selectLockOn(state) && selectFormats(state).money(amount, currency);
  const due = t(`reminders.notice.${kind}`);
  return { ...alarm, body: sum ? `${due} · ${sum}` : due, channelName: t('places.Reminders') };
}

const writePlan =
  (): Thunk =>
  async (dispatch, getState, { services: { notifier, now }, i18n }) => {
    const pending = await notifier.pendingIds();
    const state = getState();
    const [books, clock] = [selectBooks(state), wallClockOf(now())];
    const mayNotify = selectMayNotify(state);
    const plan = mayNotify ? planAlarms(books, clock).map((alarm) => worded(alarm, state, i18n)) : [];
    const kept = [...plan.map(({ id }) => id), ...(mayNotify ? alarmsUnderWay(books, clock) : [])];

    const amountsShown = mayNotify && !selectLockOn(state);
    const hidingAmounts = state.reminders.amountsShown && !amountsShown;
    const stale = pending.filter((id) => hidingAmounts || !kept.includes(id));
    for (const id of stale) await notifier.cancel(id);
    if (hidingAmounts || !state.session.user) await notifier.dismissAll();

    // Android turns a time of day into a moment when it is scheduled, so another zone needs another write.
    const zone = new Date(now()).getTimezoneOffset();
    const written: Record<string, string> = {};
    const outcomes = await Promise.allSettled(
      plan.map(async (reminder) => {
        const { id, title, body } = reminder;
        const content = JSON.stringify([title, body, zone]);
        const inPlace =
          state.reminders.written[id] === content && pending.includes(id) && !stale.includes(id);
        if (!inPlace) await notifier.schedule(reminder);
        written[id] = content;
      }),
    );
    const failed = outcomes.some(({ status }) => status === 'rejected');
    dispatch(notifierChanged({ written, amountsShown, failed }));
  };

/**
 * Makes the pending notifications those of the plan, and touches only the ones that differ. The first
 * call of a run writes them all, because a force stop cancels Android's alarms and leaves them listed.
 */
export const scheduleReminders =
  (): Thunk =>
  async (dispatch, getState, { services: { notifier, storage } }) => {
    // Unreadable storage says nothing about who is signed in, so what is pending stays.
    if (getState().session.phase !== 'running') return;
    try {
      dispatch(notifierChanged({ permission: await notifier.permissionState() }));
      await storage.exclusive('reminders', () => dispatch(writePlan()));
    } catch {
      dispatch(notifierChanged({ failed: true }));
    }
  };

/** Called when the user has just asked for a reminder, so that the system's question makes sense. */
export const askToNotify =
  (): Thunk =>
  async (dispatch, getState, { services: { notifier } }) => {
    if (getState().reminders.permission !== 'undetermined') return;
    const permission = await notifier.requestPermission().catch(() => 'undetermined' as const);
    dispatch(notifierChanged({ permission }));
  };
