import type { Transaction } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { LinkedNotesButton } from '@/components/notes/linked-notes-button';
import { EntryItem } from '@/components/transactions/entry-item';
import { Banner, ListSurface } from '@/components/ui';
import { EntryFrame } from './entry-frame';

export function ReadOnlyEntry({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const oneSided = row.type === 'transfer' && (row.accountId === null || row.toAccountId === null);
  return (
    <EntryFrame title={t('entry.viewTitle')} actions={<LinkedNotesButton transactionId={row.id} />}>
      <ListSurface>
        <EntryItem row={row} dated onPress={null} />
      </ListSurface>
      <Banner icon="eye" tone="secondary" message={t(oneSided ? 'entry.oneSided' : 'accounts.viewOnly')} />
    </EntryFrame>
  );
}
