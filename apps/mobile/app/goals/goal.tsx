import { minorOf } from '@cardfold/core/money';
import { erase } from '@cardfold/core/rows';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContributionPanel } from '@/components/goals/contribution-panel';
import { GoalSummary } from '@/components/goals/goal-summary';
import {
  ActionButton,
  Caption,
  GonePage,
  IconButton,
  Label,
  ListItem,
  ListSurface,
  Money,
  Page,
  Section,
  Stack,
  Surface,
} from '@/components/ui';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectGoal } from '@/src/store/selectors/goals';

export function GoalPage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const dayName = useDayName();
  const save = useSave();
  const progress = useAppSelector((state) => selectGoal(state, route.params.id));
  const [adding, setAdding] = useState(false);
  if (!progress) return <GonePage title={t('places.Goals')} />;

  const { goal, contributions, remaining, saved } = progress;
  return (
    <Page
      title={goal.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('goals.edit')}
          onPress={() => navigation.navigate('GoalForm', { id: goal.id })}
        />
      }
    >
      <Surface testID="goal-progress">
        <Stack gap="xs">
          <Caption>{t(remaining > 0 ? 'goals.toGo' : 'goals.saved')}</Caption>
          <Money size={32} minor={remaining || saved} currency={goal.currency} />
          {goal.targetDate !== null && (
            <Label variant="detail" tone="secondary">
              {t('goals.by', { date: formats.day(goal.targetDate) })}
            </Label>
          )}
        </Stack>
        <GoalSummary progress={progress} />
      </Surface>
      <ActionButton icon="add" label={t('goals.contribute')} onPress={() => setAdding(true)} />
      <Section title={t('goals.contributions')}>
        {contributions.length === 0 ? (
          <Label tone="secondary">{t('goals.noContributions')}</Label>
        ) : (
          <ListSurface>
            {contributions.map((row) => {
              const amount = formats.money(minorOf(row.amount), goal.currency);
              return (
                <ListItem
                  key={row.id}
                  title={amount}
                  detail={dayName(row.date)}
                  trailing={
                    <IconButton
                      icon="trash-outline"
                      tone="secondary"
                      label={t('goals.removeContribution', { amount })}
                      onPress={() =>
                        void save([erase('goalContribution', row)], t('goals.contributionRemoved'))
                      }
                    />
                  }
                />
              );
            })}
          </ListSurface>
        )}
      </Section>
      {adding && <ContributionPanel goal={goal} onClose={() => setAdding(false)} />}
    </Page>
  );
}
