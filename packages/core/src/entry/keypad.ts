import { MAX_MINOR, parseAmount, type AmountProblem, type CurrencyCode, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';

// The keypad keeps exactly what was typed, and the one parser reads it. A key is never swallowed for being
// one too many, so "1.234,56" from a keyboard can't turn into 1.23.

export const ERASE_KEY = 'Backspace';

export const isKeypadKey = (key: string): boolean => key === ERASE_KEY || /^[\d.,+-]$/.test(key);

export function pressKey(typed: string, key: string): string {
  if (key === ERASE_KEY) return typed.slice(0, -1);
  if (key === '+' || key === '-') return typed && typed.replace(/[+-]$/, '') + key;
  const term = typed.split(/[+-]/).pop() ?? '';
  if (key === '.' || key === ',') return term ? typed.replace(/[.,]$/, '') + key : `${typed}0${key}`;
  return (term === '0' ? typed.slice(0, -1) : typed) + key;
}

export const isSum = (typed: string): boolean => /\d.*[+-].*\d/.test(typed);

/** Works out "12.50+3-1". An entry's amount must come to more than nothing. */
export function totalOf(
  typed: string,
  currency: CurrencyCode,
  locale: string,
): Result<Minor, AmountProblem | 'notPositive'> {
  let total = 0;
  for (const term of typed.replace(/[+-]$/, '').split(/(?=[+-])/)) {
    const amount = parseAmount(term, currency, locale);
    if (!amount.ok) return amount;
    total += amount.value;
  }
  if (total > MAX_MINOR) return refuse('tooLarge');
  return total > 0 ? accept(total) : refuse('notPositive');
}

/** What was typed, spaced for reading. Thousands are set off by a thin space, which is no language's decimal mark. */
export const readable = (typed: string): string =>
  typed
    .replace(
      /(^|[+-])(\d{5,})/g,
      (_, sign: string, whole: string) => sign + whole.replace(/\B(?=(\d{3})+$)/g, '\u202f'),
    )
    .replace(/[+-]/g, (sign) => (sign === '+' ? ' + ' : ' − '))
    .trim();
