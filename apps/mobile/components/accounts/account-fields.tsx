import { hasCardNumber } from '@cardfold/core/accounts';
import { hasTransactions } from '@cardfold/core/ledger';
import { ACCOUNT_TYPES, type Account } from '@cardfold/core/rows';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardFields, OptionalCardFields } from '@/components/cards/card-fields';
import { FormCurrency } from '@/components/settings/currency-chooser';
import { Caption, FieldFrame, FormText, Inline, Pill } from '@/components/ui';
import { SIGNED_KEYBOARD } from '@/constants/keyboards';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { ACCOUNT_ICONS } from './account-look';
import { SwatchPicker } from './swatch-picker';
import type { AccountForm } from './use-account-form';

const EDITED = { shouldDirty: true };

export function AccountFields({
  form: { control, setValue },
  account,
}: {
  form: AccountForm;
  account?: Account;
}) {
  const { t } = useTranslation();
  const [type, currency, color] = useWatch({ control, name: ['type', 'currency', 'color'] });
  const inUse = useAppSelector((state) => !!account && hasTransactions(account.id, selectLedger(state)));
  return (
    <>
      <FormText
        control={control}
        name="name"
        autoFocus={!account}
        label={t('accounts.name')}
        placeholder={t('accounts.nameExample')}
      />
      <FieldFrame label={t('accounts.type')}>
        <Inline wrap role="radiogroup" aria-label={t('accounts.type')}>
          {ACCOUNT_TYPES.map((each) => (
            <Pill
              key={each}
              role="radio"
              aria-checked={each === type}
              active={each === type}
              icon={ACCOUNT_ICONS[each]}
              label={t(`accounts.types.${each}`)}
              onPress={() => setValue('type', each, EDITED)}
            />
          ))}
        </Inline>
      </FieldFrame>
      <FormCurrency
        control={control}
        name="currency"
        fixedBecause={inUse ? t('accounts.currencyFixed') : undefined}
      />
      {type === 'credit' ? (
        <CardFields control={control} account={account} />
      ) : (
        <FormText
          control={control}
          name="openingBalance"
          label={t('accounts.openingBalance')}
          placeholder="0"
          suffix={currency}
          keyboardType={SIGNED_KEYBOARD}
        />
      )}
      <SwatchPicker value={color} onChange={(chosen) => setValue('color', chosen, EDITED)} />
      {hasCardNumber(type) && (
        <>
          <Caption role="heading" aria-level={2}>
            {t('accounts.optional')}
          </Caption>
          <FormText
            control={control}
            name="last4"
            label={t('accounts.last4')}
            hint={t('accounts.last4Hint')}
            keyboardType="number-pad"
          />
        </>
      )}
      {type === 'credit' && <OptionalCardFields control={control} account={account} />}
    </>
  );
}
