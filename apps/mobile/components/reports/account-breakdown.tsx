import type { Report } from '@cardfold/core/reports';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { ListSurface, Section } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById } from '@/src/store/selectors/books';
import { selectAccountNames } from '@/src/store/selectors/reports';
import { LineItem } from './line-item';

export function AccountBreakdown({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const accounts = useAppSelector(selectAccountsById);
  const names = useAppSelector(selectAccountNames);
  return (
    <Section title={t('reports.byAccount')}>
      <ListSurface>
        {report.accounts.map((line) => {
          const account = accounts[line.id];
          if (!account) return null;
          const converted = line.hasEntries && account.currency !== report.currency;
          return (
            <LineItem
              key={line.id}
              report={report}
              line={line}
              title={names[line.id] ?? account.name}
              detail={converted ? money(line.native, account.currency) : undefined}
              leading={<AccountTile account={account} size={40} />}
              narrow={{ accountIds: [line.id] }}
            />
          );
        })}
      </ListSurface>
    </Section>
  );
}
