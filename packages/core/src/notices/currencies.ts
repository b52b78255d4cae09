import { isCurrency, type CurrencyCode } from '../money/index.ts';
import { skeletonOf } from './normalise.ts';

const SPELLINGS: Record<CurrencyCode, string> = {
  AED: 'dhs dirhams',
  AMD: '֏ драм',
  AUD: 'a$ au$',
  AZN: '₼ манат manat',
  BRL: 'r$',
  BYR: 'byr',
  CAD: 'c$ ca$',
  CHF: 'fr sfr franken',
  CZK: 'kč',
  EUR: '€ euro euros avro евро',
  GBP: '£ pound pounds sterlin',
  GEL: '₾ ლ лари lari',
  HKD: 'hk$',
  HUF: 'ft',
  IDR: 'rp',
  ILS: '₪',
  INR: '₹ rs',
  JPY: '¥ yen',
  KES: 'ksh',
  KGS: 'som',
  KRW: '₩',
  KZT: '₸ т тг тенге tg tenge',
  MXN: 'mx$',
  MYR: 'rm',
  NGN: '₦',
  NZD: 'nz$',
  PHP: '₱',
  PLN: 'zł',
  RUB: '₽ р руб рубль рубля рублей r rur rubley rublei rublej',
  SAR: 'sr',
  SGD: 's$',
  THB: '฿ baht bt',
  TRY: '₺ tl trl lira tllik tlik',
  UAH: '₴ грн grn',
  USD: '$ us$ dollar dollars dolar дол долл доллар доллара долларов',
  UZS: 'сум sum',
  VND: '₫',
};

// Codes that are also everyday words, and so count only in capitals.
const WORDS = /^(all|bam|bob|cop|cup|gel|mad|mop|pen|ron|sos|top|try)$/;

let bySpelling: Map<string, CurrencyCode> | undefined;

/** The currency that a symbol, code or name stands for. Beside a figure with decimals, case is no matter. */
export function currencyOf(word: string, besideDecimals: boolean): CurrencyCode | null {
  bySpelling ??= new Map(
    Object.entries(SPELLINGS).flatMap(([code, spellings]) =>
      spellings.split(' ').map((spelling) => [skeletonOf(spelling), code]),
    ),
  );
  const skeleton = skeletonOf(word);
  const code = skeleton.toUpperCase();
  if (!isCurrency(code)) return bySpelling.get(skeleton) ?? null;
  return besideDecimals || word === word.toUpperCase() || !WORDS.test(skeleton) ? code : null;
}
