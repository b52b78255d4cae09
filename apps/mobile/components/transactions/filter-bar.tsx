import { NONE, type EntryFilter } from '@cardfold/core/ledger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { categoryChoice } from '@/components/categories/category-choice';
import { ChoicePanel, Pill, type Choice } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { useIsWide } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccounts, selectMemberNames } from '@/src/store/selectors/books';
import { FILTER_TYPES, type FilterParams } from './filter-params';
import { RangePanel, useRangeName } from './range-panel';

const ANY = '';

interface ChoiceFilterProps {
  title: string;
  choices: Choice<string>[];
  /** A link from a report can name several. */
  chosen: readonly (string | undefined)[] | undefined;
  onChoose: (value: string | undefined) => void;
}

function ChoiceFilter({ title, choices, chosen = [], onChoose }: ChoiceFilterProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [value = ANY] = chosen;
  const label =
    chosen.length > 1
      ? `${title} · ${chosen.length}`
      : choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <Pill label={label ?? title} active={value !== ANY} onPress={() => setOpen(true)} />
      {open && (
        <ChoicePanel
          title={title}
          choices={[{ value: ANY, label: t('transactions.any') }, ...choices]}
          value={chosen.length > 1 ? null : value}
          onChoose={(next) => onChoose(next || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface FilterBarProps {
  filter: EntryFilter;
  onChange: (change: FilterParams) => void;
  onClear?: () => void;
}

export function FilterBar({ filter, onChange, onClear }: FilterBarProps) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const rangeName = useRangeName();
  const [datesOpen, setDatesOpen] = useState(false);
  const accounts = useAccountChoices(useAppSelector(selectAccounts));
  const members = Object.entries(useAppSelector(selectMemberNames)).map(([value, label]) => ({
    value,
    label,
  }));
  const categories = useCategories().all.map(categoryChoice);
  const dated = Boolean(filter.from ?? filter.to);

  return (
    <ScrollView
      horizontal={!wide}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.pills, wide && styles.wrapped]}
    >
      {onClear && <Pill icon="close" aria-label={t('transactions.clearFilters')} onPress={onClear} />}
      <Pill
        icon="calendar-outline"
        label={dated ? rangeName(filter) : t('transactions.dates')}
        active={dated}
        onPress={() => setDatesOpen(true)}
      />
      <ChoiceFilter
        title={t('common.category')}
        choices={[...categories, { value: NONE, label: t('categoryNames.none') }]}
        chosen={filter.categoryIds}
        onChoose={(id) => onChange({ categories: id })}
      />
      <ChoiceFilter
        title={t('common.account')}
        choices={accounts}
        chosen={filter.accountIds}
        onChoose={(id) => onChange({ accounts: id })}
      />
      <ChoiceFilter
        title={t('transactions.type')}
        choices={FILTER_TYPES.map((value) => ({ value, label: t(`common.${value}`) }))}
        chosen={[filter.type]}
        onChoose={(type) => onChange({ type })}
      />
      {members.length > 0 && (
        <ChoiceFilter
          title={t('transactions.member')}
          choices={members}
          chosen={[filter.memberId]}
          onChoose={(member) => onChange({ member })}
        />
      )}
      {datesOpen && (
        <RangePanel
          range={filter}
          onChange={({ from, to }) => onChange({ from, to })}
          onClose={() => setDatesOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
});
