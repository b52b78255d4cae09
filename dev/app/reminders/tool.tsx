import { useEffect, useState } from 'react';
import { Label, ListItem, ListSurface, Section, Segments } from '@/components/ui';
import { useAppDispatch } from '@/hooks/use-store';
import type { ScheduledReminder } from '@/src/services/notifier';
import { scheduleReminders } from '@/src/store/actions/reminders';
import { phone, setPermission } from './notifier';

const PERMISSIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'denied', label: 'Denied' },
] as const;

const look = () => ({
  permission: phone.permission,
  calls: phone.calls.length,
  showing: [...phone.showing],
  pending: [...phone.pending.values()].sort((a, b) => (a.day + a.time).localeCompare(b.day + b.time)),
});

function Notices({ title, notices }: { title: string; notices: ScheduledReminder[] }) {
  return (
    <Section title={`${title}: ${notices.length}`}>
      {notices.length > 0 && (
        <ListSurface>
          {notices.map(({ id, reminderId, day, time, repeat, body, ...notice }) => (
            <ListItem
              key={id + day}
              title={notice.title}
              detail={`${body}\n${day} ${time}${repeat === 'none' ? '' : `, then ${repeat}`}`}
              onPress={() => phone.tapListeners.forEach((listener) => listener(reminderId))}
            />
          ))}
        </ListSurface>
      )}
    </Section>
  );
}

/** The stand-in phone's permission and notifications. Pressing one is a tap on it. */
export function ReminderTool() {
  const dispatch = useAppDispatch();
  const [{ permission, calls, showing, pending }, setSeen] = useState(look);
  useEffect(() => {
    const timer = setInterval(() => setSeen(look), 250);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Segments
        label="Permission"
        options={PERMISSIONS}
        value={permission}
        onChange={(chosen) => {
          setPermission(chosen);
          void dispatch(scheduleReminders());
        }}
      />
      <Label tone="secondary">{`Calls to the notifier: ${calls}`}</Label>
      <Notices title="Showing" notices={showing} />
      <Notices title="Pending" notices={pending} />
    </>
  );
}
