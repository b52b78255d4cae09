import { CURRENCY_CODES, nameOfCurrency, type CurrencyCode } from '@cardfold/core/money';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, ChoicePanel } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';

const COMMON = ['EUR', 'USD', 'GBP', 'TRY', 'RUB', 'CHF'];

export function useCurrencyName() {
  const { locale, capitalised } = useFormats();
  return (code: CurrencyCode) => `${code} · ${capitalised(nameOfCurrency(code, locale))}`;
}

interface CurrencyChooserProps {
  title: string;
  value: CurrencyCode;
  onChoose: (code: CurrencyCode) => void;
  onClose: () => void;
}

export function CurrencyChooser(props: CurrencyChooserProps) {
  const currencyName = useCurrencyName();
  const codes = [...new Set([props.value, ...COMMON, ...CURRENCY_CODES])];
  return (
    <ChoicePanel
      {...props}
      searchable
      choices={codes.map((code) => ({ value: code, label: currencyName(code) }))}
    />
  );
}

interface FormCurrencyProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Why it can't be changed, if it can't. */
  fixedBecause?: string;
}

export function FormCurrency<Values extends FieldValues, Output>({
  control,
  name,
  fixedBecause,
}: FormCurrencyProps<Values, Output>) {
  const { t } = useTranslation();
  const currencyName = useCurrencyName();
  const { field } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const label = t('common.currency');
  return (
    <>
      <ChoiceBox
        label={label}
        hint={fixedBecause}
        disabled={!!fixedBecause}
        value={currencyName(field.value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CurrencyChooser
          title={label}
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
