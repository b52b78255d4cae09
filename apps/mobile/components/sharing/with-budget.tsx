import type { Budget, Id } from '@cardfold/core/rows';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectBudget } from '@/src/store/selectors/sharing';

/** Shows one of a budget's pages for as long as the user is in it. */
export function WithBudget({ id, page: Shown }: { id: Id; page: ComponentType<{ budget: Budget }> }) {
  const { t } = useTranslation();
  const budget = useAppSelector((state) => selectBudget(state, id));
  return budget ? <Shown key={id} budget={budget} /> : <GonePage title={t('places.Sharing')} />;
}
