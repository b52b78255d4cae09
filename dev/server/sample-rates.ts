import type { RateSnapshot } from '@cardfold/core/money';
import type { RateSource } from '@cardfold/server';

/** Round, invented figures. */
export const SAMPLE_RATES: RateSnapshot = {
  base: 'USD',
  rates: { AUD: 1.5, CAD: 1.35, CHF: 0.85, EUR: 0.9, GBP: 0.78, JPY: 150, KWD: 0.31, RUB: 90, TRY: 40 },
  fetchedAt: new Date().toISOString(),
};

export const sampleRates: RateSource = { read: async () => SAMPLE_RATES };
