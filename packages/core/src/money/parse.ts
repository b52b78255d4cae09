import { refuse, type Result } from '../result/index.ts';
import { fitToCurrency, type Minor } from './amount.ts';
import { CURRENCY_CODES, decimalsOf, type CurrencyCode } from './currency.ts';
import { decimalMarkOf } from './format.ts';

export type AmountProblem = 'required' | 'notANumber' | 'tooManyDecimals' | 'tooLarge';

const LONGEST_TEXT = 64;
const SYMBOL = `(?:[a-z]{0,2}[$¢-¥₠-⃀](?:US|CA|AU|GB)?|(?:${CURRENCY_CODES.join('|')}|euros?|tl|fr|kr|zł|руб|р)\\.?)`;
const AMOUNT = new RegExp(`^([-+]?) ?${SYMBOL}? ?([-+]?) ?([\\d.,' ]*\\d[.,]?) ?${SYMBOL}?$`, 'i');
// Thousands in threes, or in India's twos before the last three.
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount however it was typed or pasted. What it can't read whole, it refuses. */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  locale: string,
): Result<Minor, AmountProblem> {
  const tidy = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (tidy === '') return refuse('required');
  if (tidy.length > LONGEST_TEXT) return refuse('tooLarge');

  const [, before = '', after = '', figure] =
    AMOUNT.exec(
      tidy
        .replace(/[−–]/g, '-')
        .replaceAll('’', "'")
        .replace(/(\d)[.,]-(?=\D*$)/, '$1'),
    ) ?? [];
  if (figure === undefined || (before && after)) return refuse('notANumber');

  const markAt = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  const mark = figure[markAt];
  const ambiguous = AMBIGUOUS.test(figure);
  const hasFraction =
    mark !== undefined && figure.indexOf(mark) === markAt && (!ambiguous || mark === decimalMarkOf(locale));
  // "1.000" in English is likelier a foreign thousand than one with a spare zero, so ask.
  if (ambiguous && hasFraction && decimalsOf(currency) < 3) return refuse('tooManyDecimals');

  const whole = hasFraction ? figure.slice(0, markAt) : figure;
  const fraction = hasFraction ? figure.slice(markAt + 1) : '';
  if (!WHOLE.test(whole) || /\D/.test(fraction)) return refuse('notANumber');
  const sign = before + after === '-' ? '-' : '';
  return fitToCurrency(`${sign}${whole.replace(/\D/g, '')}.${fraction}`, currency);
}
