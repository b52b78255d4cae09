import { standingAt, titleOf } from '@cardfold/core/reminders';
import { erase, type Reminder } from '@cardfold/core/rows';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS } from '@/components/reminders/occurrence-item';
import { ReminderFacts } from '@/components/reminders/reminder-facts';
import { restingKey } from '@/components/reminders/resting-key';
import { SettleButtons } from '@/components/reminders/settle-buttons';
import { useSettling } from '@/components/reminders/use-settling';
import { useWallClock, useWhen } from '@/components/reminders/use-when';
import { Badge, GonePage, IconButton, Label, Money, Page, Stack, Surface, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useOnce } from '@/hooks/use-once';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';
import { selectReminder } from '@/src/store/selectors/reminders';

/** The occurrence that is to be dealt with first, and the buttons that do so. */
function FirstDue({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const when = useWhen();
  const now = useWallClock();
  const settling = useSettling(now);
  const books = useAppSelector(selectBooks);
  const { waiting, next } = standingAt(reminder, books, now);
  const due = waiting ?? next;
  const overdue = waiting !== null && waiting.day < now.day;

  return (
    <Surface gap="lg">
      <Stack gap="sm" style={styles.summary}>
        <Tile icon={KIND_ICONS[reminder.kind]} tone={overdue ? 'expense' : 'accent'} size={56} />
        <Label variant="heading" role="heading" aria-level={2} centered>
          {titleOf(reminder, books)}
        </Label>
        {due?.amount && due.currency ? (
          <Money centered size={32} minor={due.amount} currency={due.currency} />
        ) : null}
        <Label tone="secondary" centered>
          {due ? when(due) : t(restingKey(reminder))}
        </Label>
        {waiting && (
          <Badge
            icon="alert-circle"
            tone={overdue ? 'expense' : 'warning'}
            label={t(overdue ? 'reminders.overdue' : 'reminders.dueNow')}
          />
        )}
      </Stack>
      {due && <SettleButtons occurrence={due} settling={settling} />}
      {waiting && next && (
        <Label variant="detail" tone="secondary" centered>
          {t('reminders.next', { when: when(next) })}
        </Label>
      )}
    </Surface>
  );
}

export function ReminderPage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const once = useOnce();
  const goBack = useGoBack();
  // The page stays up while its own Delete takes it off the screen.
  const [deleted, setDeleted] = useState<Reminder>();
  const reminder = useAppSelector((state) => selectReminder(state, route.params.id)) ?? deleted;
  if (!reminder) return <GonePage title={t('places.Reminders')} />;

  const edit = () => navigation.navigate('ReminderForm', { id: reminder.id });
  const remove = () => {
    setDeleted(reminder);
    return save([erase('reminder', reminder)], t('reminders.deleted'));
  };

  return (
    <Page
      title={t(`reminders.kinds.${reminder.kind}`)}
      actions={
        <>
          <IconButton
            icon="trash-outline"
            tone="expense"
            label={t('reminders.delete')}
            onPress={() => once(remove, goBack)}
          />
          {!reminder.followsStatement && (
            <IconButton icon="create-outline" label={t('reminders.edit')} onPress={edit} />
          )}
        </>
      }
    >
      <FirstDue reminder={reminder} />
      <ReminderFacts reminder={reminder} />
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', paddingTop: SPACE.sm } });
