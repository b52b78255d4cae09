import type { DayRange } from '@cardfold/core/calendar';
import type { ExportFormat } from '@cardfold/core/export';
import type { Id } from '@cardfold/core/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountTicks } from '@/components/export/account-ticks';
import { ExportAction } from '@/components/export/export-action';
import { FirstSync } from '@/components/home/sync-state';
import { RangeFields } from '@/components/transactions/range-panel';
import { Label, Page, Section, Segments, Stack } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccounts, selectUserId } from '@/src/store/selectors/books';

const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
] as const;

export function ExportPage() {
  const { t } = useTranslation();
  const complete = useAppSelector(({ replica }) => replica.complete);
  const accounts = useAppSelector(selectAccounts);
  const userId = useAppSelector(selectUserId);
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [range, setRange] = useState<Partial<DayRange>>({});
  const [chosen, setChosen] = useState<Id[]>();

  // Starting from the user's own accounts makes the file's totals those of Home and Reports.
  const own = accounts.filter(({ ownerId }) => ownerId === userId);
  const accountIds = chosen ?? (own.length > 0 ? own : accounts).map(({ id }) => id);

  return (
    <Page
      title={t('places.Export')}
      footer={complete && <ExportAction format={format} scope={{ ...range, accountIds }} />}
    >
      {complete ? (
        <>
          <Stack>
            <Segments label={t('export.format')} options={FORMATS} value={format} onChange={setFormat} />
            <Label variant="detail" tone="secondary">
              {t(`export.formats.${format}`)}
            </Label>
          </Stack>
          <Section title={t('reports.period')}>
            <RangeFields range={range} onChange={setRange} />
          </Section>
          <AccountTicks chosen={accountIds} onChange={setChosen} />
        </>
      ) : (
        <FirstSync />
      )}
    </Page>
  );
}
