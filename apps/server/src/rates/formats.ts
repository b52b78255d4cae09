import { isCurrency, type RateSnapshot } from '@cardfold/core/money';
import { field } from '@cardfold/core/rows';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';

/** What a file says, in its own base. */
interface Quotes {
  base: string;
  rates: Record<string, number>;
  fetchedAt?: string;
}

const BASE = 'USD';

const plausible = z.number().min(1e-12).max(1e12);
const rate = z.union([
  plausible,
  z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(plausible),
]);
const code = z.string().toUpperCase();

/** A bank dates its file with a day alone. Noon UTC falls on that day almost everywhere. */
const noonUtc = field.day.transform((day) => `${day}T12:00:00.000Z`);

const jsonFormat = z.object({ base: code, rates: z.record(code, rate), fetchedAt: field.moment.optional() });

const ecbDay = z.object({ time: noonUtc, Cube: z.array(z.object({ currency: code, rate })) });

/** Units per euro. A file of several days lists the newest first. */
const ecbFormat = z
  .object({ Cube: z.object({ Cube: z.tuple([ecbDay], z.unknown()) }) })
  .transform(({ Cube: days }): Quotes => {
    const [{ time, Cube: quotes }] = days.Cube;
    const rates = Object.fromEntries(quotes.map((quote) => [quote.currency, quote.rate]));
    return { base: 'EUR', rates, fetchedAt: time };
  });

/** Roubles per `Nominal` units, dated DD.MM.YYYY. */
const bankOfRussiaFormat = z
  .object({
    Date: z
      .string()
      .transform((date) => date.split('.').reverse().join('-'))
      .pipe(noonUtc),
    // Other central banks use this layout for their own currency. Only this one's ids start with R.
    Valute: z.array(
      z.object({ ID: z.string().startsWith('R').optional(), CharCode: code, Nominal: rate, Value: rate }),
    ),
  })
  .transform((file): Quotes => {
    const rates = Object.fromEntries(
      file.Valute.map((quote) => [quote.CharCode, quote.Nominal / quote.Value]),
    );
    return { base: 'RUB', rates, fetchedAt: file.Date };
  });

const LISTS = ['Envelope.Cube.Cube', 'Envelope.Cube.Cube.Cube', 'ValCurs.Valute'];

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (_name, path) => LISTS.includes(String(path)),
});

function checked(format: z.ZodType<Quotes>, content: unknown): Quotes {
  const { data, error } = format.safeParse(content);
  if (data) return data;
  const place = error.issues[0]?.path.join('.');
  throw new Error(place ? `it has a missing or impossible value at ${place}` : 'it has no rates');
}

function quotesIn(text: string): Quotes {
  if (text.startsWith('{')) return checked(jsonFormat, JSON.parse(text));
  // Looking for the closing tag also refuses a download that was cut short.
  if (text.endsWith('Envelope>')) return checked(ecbFormat, xml.parse(text).Envelope);
  if (text.endsWith('</ValCurs>')) return checked(bankOfRussiaFormat, xml.parse(text).ValCurs);
  throw new Error('it is not JSON, nor the daily XML of the ECB or the Bank of Russia');
}

/** Drops the noise that dividing leaves in the last digits, which could tip a half cent the wrong way. */
const tidied = (quotient: number) => Number(quotient.toPrecision(15));

/**
 * Rebases a rates file to the dollar, or throws with the reason. The snapshot carries the file's own time
 * where it states one, so that reading an old file again never makes it look fresh.
 */
export function snapshotOf(text: string, now: number): RateSnapshot {
  const quotes = quotesIn(text.trim());
  const perBase = { ...quotes.rates, [quotes.base]: 1 };
  const dollars = perBase[BASE];
  if (!dollars) throw new Error(`it has no rate for ${BASE}`);
  const others = Object.entries(perBase).filter(([currency]) => currency !== BASE && isCurrency(currency));
  if (others.length === 0) throw new Error('it has no rates');
  return {
    base: BASE,
    rates: Object.fromEntries(others.map(([currency, units]) => [currency, tidied(units / dollars)])),
    fetchedAt: new Date(quotes.fetchedAt ? Math.min(Date.parse(quotes.fetchedAt), now) : now).toISOString(),
  };
}
