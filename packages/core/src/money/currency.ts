import iso from 'currency-codes';

/** An ISO 4217 code. */
export type CurrencyCode = string;

// ISO 4217 also lists metals, funds and test codes, in which nobody keeps an account.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const decimalsByCode = new Map(
  iso.data.filter(({ code }) => !NOT_MONEY.test(code)).map(({ code, digits }) => [code, digits]),
);

export const CURRENCY_CODES: readonly CurrencyCode[] = [...decimalsByCode.keys()];

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

/** A code that ISO has since withdrawn keeps the usual two decimals, so stored accounts still open. */
export const decimalsOf = (currency: CurrencyCode): number => decimalsByCode.get(currency) ?? 2;
