import type { Budget } from '@cardfold/core/rows';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BudgetExit } from '@/components/sharing/budget-exit';
import { BudgetHoldings } from '@/components/sharing/budget-holdings';
import { BudgetMonth } from '@/components/sharing/budget-month';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import { MemberList } from '@/components/sharing/member-list';
import { WithBudget } from '@/components/sharing/with-budget';
import { Columns, IconButton, Page } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { syncNow } from '@/src/store/actions/sync';
import { selectUserId } from '@/src/store/selectors/books';

function BudgetDetail({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectUserId) === budget.ownerId;
  const edit = isOwner ? () => navigation.navigate('BudgetForm', { id: budget.id }) : undefined;
  return (
    <Page
      broad
      title={budget.name}
      actions={edit && <IconButton icon="create-outline" label={t('sharing.edit')} onPress={edit} />}
      onRefresh={() => dispatch(syncNow())}
    >
      <ConnectionNotice />
      <Columns
        first={<BudgetMonth budget={budget} onSetLimit={edit} />}
        second={
          <>
            <BudgetHoldings budget={budget} />
            <MemberList budget={budget} isOwner={isOwner} />
            <BudgetExit budget={budget} isOwner={isOwner} />
          </>
        }
      />
    </Page>
  );
}

export function BudgetPage({ route }: StaticScreenProps<{ id: string }>) {
  return <WithBudget id={route.params.id} page={BudgetDetail} />;
}
