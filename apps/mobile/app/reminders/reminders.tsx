import { reminderListOf } from '@cardfold/core/reminders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS, OccurrenceItem } from '@/components/reminders/occurrence-item';
import { PermissionNotice } from '@/components/reminders/permission-notice';
import { restingKey } from '@/components/reminders/resting-key';
import { SettleButtons } from '@/components/reminders/settle-buttons';
import { useSettling } from '@/components/reminders/use-settling';
import { useWallClock } from '@/components/reminders/use-when';
import {
  EmptyNotice,
  IconButton,
  ListItem,
  ListSurface,
  Page,
  Section,
  Tile,
  Waiting,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

function ReminderSections({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useWallClock();
  const settling = useSettling(now);
  const { waiting, coming, resting } = reminderListOf(useAppSelector(selectBooks), now);

  if (waiting.length + coming.length + resting.length === 0) {
    return (
      <EmptyNotice
        icon="alarm"
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={{ label: t('reminders.addFirst'), onPress: onAdd }}
      />
    );
  }
  return (
    <>
      {waiting.length > 0 && (
        <Section title={t('reminders.waiting')}>
          <ListSurface>
            {waiting.map((occurrence) => (
              <View key={occurrence.reminderId}>
                <OccurrenceItem occurrence={occurrence} />
                <View style={styles.buttons}>
                  <SettleButtons compact occurrence={occurrence} settling={settling} />
                </View>
              </View>
            ))}
          </ListSurface>
        </Section>
      )}
      {coming.length > 0 && (
        <Section title={t('reminders.coming')}>
          <ListSurface>
            {coming.map((occurrence) => (
              <OccurrenceItem key={occurrence.reminderId} occurrence={occurrence} />
            ))}
          </ListSurface>
        </Section>
      )}
      {resting.length > 0 && (
        <Section title={t('reminders.resting')}>
          <ListSurface>
            {resting.map((reminder) => (
              <ListItem
                key={reminder.id}
                role="link"
                leading={<Tile icon={KIND_ICONS[reminder.kind]} tone="secondary" size={40} />}
                title={reminder.title}
                titleLines={2}
                detail={t(restingKey(reminder))}
                onPress={() => navigation.navigate('Reminder', { id: reminder.id })}
              />
            ))}
          </ListSurface>
        </Section>
      )}
    </>
  );
}

export function RemindersPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const complete = useAppSelector(({ replica }) => replica.complete);
  const add = () => navigation.navigate('ReminderForm');
  return (
    <Page
      title={t('places.Reminders')}
      actions={<IconButton filled icon="add" label={t('reminders.add')} onPress={add} />}
    >
      <PermissionNotice />
      {complete ? <ReminderSections onAdd={add} /> : <Waiting message={t('common.loading')} />}
    </Page>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg } });
