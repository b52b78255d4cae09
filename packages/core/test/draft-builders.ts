import { randomBytes } from 'node:crypto';
import { draftOf } from '../src/drafts/index.ts';

export const BANK = { id: 'com.example.bank', name: 'İş Bankası' };
export const WALLET = { id: 'com.example.wallet', name: 'Wallet' };

export const MINUTE = 60_000;
export const NOON = new Date(2027, 2, 10, 12).getTime();

const COFFEE = {
  kind: 'expense',
  amount: '3.50',
  currency: 'EUR',
  merchant: 'Café Luna',
  cardLast4: null,
  instalments: null,
};

export const aDraft = ({ app = BANK, at = NOON, ...payment } = {}) =>
  draftOf({ ...COFFEE, ...payment }, app, at, randomBytes(16));
