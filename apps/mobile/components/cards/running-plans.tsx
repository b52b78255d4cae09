import { instalmentLabel, runningPlans, type Card } from '@cardfold/core/cards';
import { minorOf } from '@cardfold/core/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { Label, ListItem, ListSurface, Meter, Section, Stack } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { PlanHeading } from './plan-heading';

export function RunningPlans({ card }: { card: Card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money, day } = useFormats();
  const { mayAdd } = useAccountAccess(card);
  const books = useAppSelector(selectBooks);
  const today = useAppSelector(selectToday);
  const plans = runningPlans(card.id, books, today);
  if (plans.length === 0 && !mayAdd) return null;

  return (
    <Section title={t('plans.running')}>
      <ListSurface>
        {plans.map(({ plan, next, left, remaining }) => (
          <PlanHeading
            key={plan.id}
            role="link"
            instalment={next}
            titleLines={1}
            detail={t('plans.toGo', { amount: money(remaining, card.currency) })}
            onPress={() => navigation.navigate('Plan', { id: plan.id })}
          >
            <Stack gap="sm">
              <Meter label={t('plans.charged')} fraction={1 - left / plan.count} />
              <Label variant="small" tone="secondary">
                {t('plans.next', {
                  label: instalmentLabel(plan, next),
                  amount: money(minorOf(next.amount), card.currency),
                  date: day(next.date),
                })}
              </Label>
            </Stack>
          </PlanHeading>
        ))}
        {mayAdd && (
          <ListItem
            icon="add"
            title={t('plans.add')}
            detail={t('plans.addHint')}
            onPress={() => navigation.navigate('Entry', { accountId: card.id, opens: 'instalments' })}
          />
        )}
      </ListSurface>
    </Section>
  );
}
