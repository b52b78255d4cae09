import type { EntryProblems } from '@cardfold/core/entry';
import type { Id } from '@cardfold/core/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountTile } from '@/components/accounts/account-look';
import { Label, ListItem, ListSurface, Stack, useProblemText } from '@/components/ui';
import { AccountChooser } from './account-chooser';
import type { EntryState } from './use-entry-input';

const ENDS = { accountId: 'entry.from', toAccountId: 'entry.to' } as const;
type End = keyof typeof ENDS;

export function TransferAccounts({
  entry: { input, context, change },
  problems,
}: {
  entry: EntryState;
  problems: EntryProblems;
}) {
  const { t } = useTranslation();
  const problem = useProblemText()(problems.toAccountId);
  const [open, setOpen] = useState<End | null>(null);

  // Choosing the account at the other end turns the transfer round. What arrives is then asked anew.
  const choose = (end: End, id: Id) => {
    const other = end === 'accountId' ? 'toAccountId' : 'accountId';
    if (id !== input[end])
      change({ [end]: id, [other]: input[other] === id ? input[end] : input[other], received: '' });
  };

  return (
    <Stack gap="sm" style={styles.ends}>
      <ListSurface>
        {(Object.keys(ENDS) as End[]).map((end) => {
          const account = context.accounts[input[end] ?? ''];
          const name = account?.name ?? t('common.choose');
          return (
            <ListItem
              key={end}
              icon="help"
              leading={account && <AccountTile account={account} size={40} />}
              title={t(ENDS[end])}
              detail={name}
              onPress={() => setOpen(end)}
            />
          );
        })}
      </ListSurface>
      {problem !== undefined && (
        <Label variant="small" tone="expense" role="alert" centered>
          {problem}
        </Label>
      )}
      {open && (
        <AccountChooser
          title={t(ENDS[open])}
          value={input[open]}
          onChoose={(id) => choose(open, id)}
          onClose={() => setOpen(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ ends: { minHeight: 160 } });
