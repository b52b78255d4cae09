import { GoalPage } from './goal';
import { GoalFormPage } from './goal-form';
import { GoalsPage } from './goals';

export const goalScreens = {
  Goals: { screen: GoalsPage, linking: 'goals' },
  GoalForm: { screen: GoalFormPage, linking: 'goals/edit' },
  Goal: { screen: GoalPage, linking: 'goals/:id' },
};
