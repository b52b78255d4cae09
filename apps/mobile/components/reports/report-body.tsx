import { isLoaded } from '@cardfold/core/ledger';
import { reportOf, reportRange, type Report, type ReportQuery } from '@cardfold/core/reports';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/home/sync-state';
import { Banner, Columns, EmptyNotice, Waiting } from '@/components/ui';
import { useIsWide } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectValuation } from '@/src/store/selectors/user';
import { AccountBreakdown } from './account-breakdown';
import { CategoryBreakdown } from './category-breakdown';
import { MemberBreakdown } from './member-breakdown';
import { ReportBars } from './report-bars';
import { ReportTotal } from './report-total';

function Figures({ report }: { report: Report }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const hasLines = report.accounts.length > 0;
  const payers = hasLines && (
    <>
      {report.budgetId !== undefined && <MemberBreakdown report={report} />}
      <AccountBreakdown report={report} />
    </>
  );
  return (
    <Columns
      first={
        <>
          <ReportTotal report={report} />
          {report.unrated.length > 0 && (
            <Banner tone="warning" message={t('home.unrated', { currencies: report.unrated.join(', ') })} />
          )}
          {report.bars.some(({ amount }) => amount !== 0) && <ReportBars report={report} />}
          {wide && payers}
        </>
      }
      second={
        hasLines ? (
          <>
            <CategoryBreakdown report={report} />
            {!wide && payers}
          </>
        ) : (
          <EmptyNotice
            icon="pie-chart"
            title={t(`reports.empty.${report.side}`)}
            message={t('reports.emptyMessage')}
          />
        )
      }
    />
  );
}

export function ReportBody({ query, onShowOwn }: { query: ReportQuery; onShowOwn: () => void }) {
  const { t } = useTranslation();
  // This tab stays mounted behind the others, and saving an entry must not wait for it.
  const { books, complete } = useDeferredValue(useAppSelector(({ replica }) => replica));
  const valuation = useAppSelector(selectValuation);

  if (!complete) return <FirstSync />;
  if (query.budgetId && !books.tables.budget[query.budgetId]) {
    return (
      <EmptyNotice
        icon="people"
        title={t('common.goneTitle')}
        message={t('common.goneMessage')}
        action={{ label: t('reports.showOwn'), onPress: onShowOwn }}
      />
    );
  }
  if (!isLoaded(books.ledger, reportRange(query.period))) return <Waiting message={t('common.loading')} />;
  return <Figures report={reportOf(books, valuation, query)} />;
}
