import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GoalSummary } from '@/components/goals/goal-summary';
import { EmptyNotice, IconButton, ListItem, ListSurface, Page } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectGoals } from '@/src/store/selectors/goals';

export function GoalsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const goals = useAppSelector(selectGoals);
  const add = () => navigation.navigate('GoalForm');
  return (
    <Page
      title={t('places.Goals')}
      actions={<IconButton filled icon="add" label={t('goals.newTitle')} onPress={add} />}
    >
      {goals.length === 0 && (
        <EmptyNotice
          icon="flag"
          title={t('goals.emptyTitle')}
          message={t('goals.emptyMessage')}
          action={{ label: t('goals.addFirst'), onPress: add }}
        />
      )}
      {goals.map((progress) => {
        const { id, name, targetDate } = progress.goal;
        return (
          <ListSurface key={id}>
            <ListItem
              role="link"
              icon={progress.remaining > 0 ? 'flag' : 'trophy'}
              title={name}
              detail={targetDate ? t('goals.by', { date: formats.day(targetDate) }) : undefined}
              onPress={() => navigation.navigate('Goal', { id })}
            >
              <GoalSummary progress={progress} />
            </ListItem>
          </ListSurface>
        );
      })}
    </Page>
  );
}
