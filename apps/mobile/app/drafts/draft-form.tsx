import {
  DRAFT_KINDS,
  draftFormSchema,
  type DraftEdit,
  type DraftFormValues,
  type Review,
} from '@cardfold/core/drafts';
import { categoryKindOf, offeredCategories } from '@cardfold/core/entry';
import { editableAmount } from '@cardfold/core/money';
import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccountChoices } from '@/components/accounts/use-account-choices';
import { MODE_TONES } from '@/components/entry/mode-switch';
import { FormCurrency } from '@/components/settings/currency-chooser';
import { ActionButton, FormChoice, FormText, GonePage, Page, Segments, Tile } from '@/components/ui';
import { useCategories } from '@/hooks/use-categories';
import { useFormats } from '@/hooks/use-formats';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useAttempt } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { editDraft } from '@/src/store/actions/drafts';
import { selectWritableAccounts } from '@/src/store/selectors/books';
import { selectReview } from '@/src/store/selectors/drafts';

function DraftEditor({ review: { draft, paid, account, categoryId } }: { review: Review }) {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { control, setValue, submit, isDirty } = useSchemaForm<DraftFormValues, DraftEdit>(
    ({ currency }) => draftFormSchema(currency, locale),
    {
      kind: draft.kind,
      merchant: draft.merchant ?? '',
      amount: editableAmount(paid.minor, paid.currency, locale),
      currency: paid.currency,
      accountId: account?.id ?? null,
      categoryId,
    },
  );
  const leave = useLeaveGuard(isDirty);
  const kind = useWatch({ control, name: 'kind' });
  const accounts = useAccountChoices(useAppSelector(selectWritableAccounts));
  const categories = offeredCategories(useCategories().all, categoryKindOf(kind)).map(
    ({ id, label, icon, color }) => ({
      value: id,
      label,
      leading: <Tile icon={icon} color={color} size={40} />,
    }),
  );

  const finish = () => submit((values) => attempt(dispatch(editDraft(draft.id, values))), leave);

  return (
    <Page
      title={t('drafts.editTitle')}
      footer={<ActionButton label={t('drafts.saveDraft')} onPress={finish} />}
    >
      <Segments
        label={t('transactions.type')}
        options={DRAFT_KINDS.map((value) => ({
          value,
          label: t(`entry.modes.${value}`),
          tone: MODE_TONES[value],
        }))}
        value={kind}
        onChange={(value) => setValue('kind', value, { shouldDirty: true })}
      />
      <FormText control={control} name="merchant" label={t('drafts.merchant')} />
      <FormText control={control} name="amount" label={t('common.amount')} inputMode="decimal" />
      <FormCurrency control={control} name="currency" />
      <FormChoice control={control} name="accountId" label={t('common.account')} choices={accounts} />
      <FormChoice control={control} name="categoryId" label={t('common.category')} choices={categories} />
    </Page>
  );
}

/** Corrects a draft without approving it. */
export function DraftFormPage({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const review = useAppSelector((state) => selectReview(state, id));
  return review ? <DraftEditor key={id} review={review} /> : <GonePage title={t('drafts.editTitle')} />;
}
