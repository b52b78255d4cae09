import type { Budget } from '@cardfold/core/rows';
import { limitStanding, membersOf } from '@cardfold/core/sharing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Inline, Label, ListItem, ListSurface, Meter, Money, Stack, Tile } from '@/components/ui';
import { HERO } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectMemberships } from '@/src/store/selectors/books';
import { useLimitWords } from './use-limit-words';
import { useMonthReport } from './use-month-report';

export function BudgetItem({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = membersOf(budget.id, useAppSelector(selectMemberships));
  const report = useMonthReport(budget);
  const standing = report && limitStanding(budget, report.amount);
  const limitWords = useLimitWords(budget.currency);
  return (
    <ListSurface>
      <ListItem
        role="link"
        leading={<Tile solid icon="people" color={HERO.gradient[0]} />}
        title={budget.name}
        detail={t('sharing.memberCount', {
          count: members.filter(({ status }) => status === 'active').length,
        })}
        onPress={() => navigation.navigate('Budget', { id: budget.id })}
      >
        {report && (
          <Stack gap="sm">
            <Inline spread wrap>
              <Label variant="detail" tone="secondary">
                {t('sharing.spentThisMonth')}
              </Label>
              <Money minor={report.amount} currency={budget.currency} />
            </Inline>
            {standing && (
              <>
                <Meter
                  label={t('sharing.limit')}
                  fraction={standing.fraction}
                  tone={standing.left < 0 ? 'expense' : 'accent'}
                />
                <Label variant="small" tone={standing.left < 0 ? 'expense' : 'secondary'}>
                  {limitWords(standing)}
                </Label>
              </>
            )}
            {report.unrated.length > 0 && (
              <Label variant="small" tone="warning">
                {t('home.unrated', { currencies: report.unrated.join(', ') })}
              </Label>
            )}
          </Stack>
        )}
      </ListItem>
    </ListSurface>
  );
}
