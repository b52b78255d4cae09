import { holdsDay } from '@cardfold/core/reports';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReportBody } from '@/components/reports/report-body';
import { ReportControls } from '@/components/reports/report-controls';
import { useReportQuery, type ReportParams } from '@/components/reports/use-report-query';
import { LinkButton, Page } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';

export function ReportsPage({ route }: StaticScreenProps<ReportParams | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const query = useReportQuery(route.params);
  const change = (params: ReportParams) => navigation.dispatch(CommonActions.setParams(params));
  return (
    <Page
      broad
      title={t('places.Reports')}
      actions={
        !holdsDay(query.period, today) && (
          <LinkButton label={t('common.today')} onPress={() => change({ date: undefined })} />
        )
      }
    >
      <ReportControls query={query} onChange={change} />
      <ReportBody query={query} onShowOwn={() => change({ budget: undefined })} />
    </Page>
  );
}
