import { startingAt, startOf } from '@cardfold/core/reminders';
import { put, type Reminder } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { ListItem, ListSurface, SwitchItem } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById } from '@/src/store/selectors/books';
import { TimePicker } from './time-picker';
import { useTimeName } from './use-when';

const ACCOUNT_ROLES = [
  ['cardId', 'reminders.card'],
  ['accountId', 'reminders.payFrom'],
] as const;

/** How a reminder repeats, its accounts, and its switch. A card's own has no form, so its time is set here. */
export function ReminderFacts({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const timeName = useTimeName();
  const accounts = useAppSelector(selectAccountsById);
  const [choosingTime, setChoosingTime] = useState(false);
  const { followsStatement, repeat, active } = reminder;
  const start = startOf(reminder);
  const change = (fields: Partial<Reminder>) => void save([put('reminder', { ...reminder, ...fields })]);

  return (
    <>
      <ListSurface>
        <ListItem
          icon="repeat"
          title={t('reminders.repeat')}
          detail={t(followsStatement ? 'reminders.followsStatement' : `reminders.repeats.${repeat}`)}
        />
        {followsStatement && (
          <ListItem
            icon="time"
            title={t('reminders.time')}
            detail={timeName(start.time)}
            onPress={() => setChoosingTime(true)}
          />
        )}
        {ACCOUNT_ROLES.map(([field, title]) => {
          const account = accounts[reminder[field] ?? ''];
          return (
            account && (
              <ListItem
                key={field}
                role="link"
                leading={<AccountTile account={account} size={40} />}
                title={t(title)}
                detail={account.name}
                onPress={() => navigation.navigate('Account', { id: account.id })}
              />
            )
          );
        })}
        <SwitchItem
          icon="notifications"
          title={t('reminders.active')}
          value={active}
          onChange={(on) => change({ active: on })}
        />
      </ListSurface>
      {choosingTime && (
        <TimePicker
          title={t('reminders.time')}
          value={start.time}
          onChoose={(time) => change(startingAt({ ...start, time }))}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </>
  );
}
