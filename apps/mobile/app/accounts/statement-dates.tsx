import type { Month } from '@cardfold/core/calendar';
import {
  moveDates,
  movedDatesOf,
  periodOf,
  statementDatesSchema,
  usualDates,
  type Card,
  type StatementDates,
} from '@cardfold/core/cards';
import { field } from '@cardfold/core/rows';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { useCard } from '@/components/cards/use-card';
import { useCardWords } from '@/components/cards/use-card-words';
import { ActionButton, FormDay, GonePage, Label, Page, Stack, useAsk } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

function DatesForm({ card, month }: { card: Card; month: Month }) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { statementName } = useCardWords();
  const ask = useAsk();
  const save = useSave();
  const books = useAppSelector(selectBooks);
  const { closes, due } = periodOf(card, month);
  const { control, submit, setError, isDirty } = useSchemaForm(() => statementDatesSchema, { closes, due });
  const leave = useLeaveGuard(isDirty);
  const usual = usualDates(card, month);

  async function move(dates: StatementDates): Promise<boolean> {
    const edit = moveDates(card, books, month, dates);
    if (edit.ok) return save(edit.value, t('matching.datesSaved'));
    const { error } = edit;
    if (error === 'closingOutOfRange') setError('closes', { message: `cards.problems.${error}` });
    else if (error === 'dueOutOfRange') setError('due', { message: `cards.problems.${error}` });
    else await ask({ title: t('failures.title'), message: t(`cards.problems.${error}`), choices: [] });
    return false;
  }

  return (
    <Page
      title={t('matching.moveDates')}
      footer={<ActionButton label={t('common.save')} onPress={() => submit(move, leave)} />}
    >
      <Stack gap="xs">
        <Label variant="title">{statementName(month)}</Label>
        <Label tone="secondary">{t('matching.moveMessage')}</Label>
      </Stack>
      {(['closes', 'due'] as const).map((name) => (
        <FormDay
          key={name}
          control={control}
          name={name}
          label={t(`matching.dates.${name}`)}
          hint={t('matching.usually', { date: day(usual[name]) })}
        />
      ))}
      {movedDatesOf(card, month) && (
        <ActionButton
          quiet
          icon="refresh"
          label={t('matching.restore')}
          onPress={() => submit(() => move(usual), leave)}
        />
      )}
    </Page>
  );
}

export function StatementDatesPage({ route }: StaticScreenProps<{ id: string; month: string }>) {
  const { id, month } = route.params;
  const { t } = useTranslation();
  const card = useCard(id);
  const { isOwner } = useAccountAccess(card);
  return card && isOwner && field.month.safeParse(month).success ? (
    <DatesForm key={id + month} card={card} month={month} />
  ) : (
    <GonePage title={t('matching.moveDates')} />
  );
}
