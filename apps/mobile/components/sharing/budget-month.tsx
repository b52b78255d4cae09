import type { Budget } from '@cardfold/core/rows';
import { limitStanding } from '@cardfold/core/sharing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MemberBreakdown } from '@/components/reports/member-breakdown';
import { Banner, ListItem, ListSurface, Waiting } from '@/components/ui';
import { SpendingCard } from './spending-card';
import { useMonthReport } from './use-month-report';

/** `onSetLimit` is for the owner only. */
export function BudgetMonth({ budget, onSetLimit }: { budget: Budget; onSetLimit?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useMonthReport(budget);
  if (!report) return <Waiting message={t('common.loading')} />;

  const standing = limitStanding(budget, report.amount);
  const showReport = () =>
    navigation.navigate('Tabs', { screen: 'Reports', params: { budget: budget.id } }, { pop: true });
  return (
    <>
      <SpendingCard report={report} standing={standing} />
      {report.unrated.length > 0 && (
        <Banner tone="warning" message={t('home.unrated', { currencies: report.unrated.join(', ') })} />
      )}
      {report.members.length > 0 && <MemberBreakdown report={report} />}
      <ListSurface>
        {!standing && onSetLimit && (
          <ListItem role="link" icon="speedometer" title={t('sharing.setLimit')} onPress={onSetLimit} />
        )}
        <ListItem role="link" icon="pie-chart" title={t('sharing.report')} onPress={showReport} />
      </ListSurface>
    </>
  );
}
