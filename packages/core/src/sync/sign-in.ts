import type { VerifyAnswer } from '../protocol/index.ts';
import { UNSAVED, type Id, type User } from '../rows/index.ts';
import type { Language } from '../text/index.ts';
import { acceptInvitations, signedInUser } from './sharing.ts';
import type { Write } from './world.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const SESSION_LIFE_MS = 90 * DAY_MS;
/** A session in use is extended this often, so that nearly every request only reads it. */
export const SESSION_RENEWAL_MS = DAY_MS;
const MOST_WRONG_CODES = 5;

/** Why a code is refused, or null if it signs the user in. */
export function codeRefusal(
  pending: { wrongTries: number; expiresAt: Date },
  matches: boolean,
  now: number,
): 'tooManyTries' | 'wrongCode' | null {
  if (pending.wrongTries >= MOST_WRONG_CODES) return 'tooManyTries';
  return matches && now < pending.expiresAt.getTime() ? null : 'wrongCode';
}

/** At most so many uses of a key in a window, which opens with the first of them. */
export interface Allowance {
  key: string;
  most: number;
  windowMs: number;
}

export const clientAllowances = (client: string): Allowance[] => [
  { key: `codes an hour from ${client}`, most: 60, windowMs: HOUR_MS },
];

export const codeAllowances = (email: string): Allowance[] => [
  { key: `codes an hour to ${email}`, most: 5, windowMs: HOUR_MS },
  { key: `codes a day to ${email}`, most: 20, windowMs: DAY_MS },
];

export const invitationAllowances = (userId: Id, email: string): Allowance[] => [
  { key: `invitations a day from ${userId}`, most: 30, windowMs: DAY_MS },
  { key: `invitations a day to ${email}`, most: 10, windowMs: DAY_MS },
];

/** Creates the user if the address is new, and lets them into the budgets to which it was invited. */
export function admit(write: Write, email: string, language: Language): Omit<VerifyAnswer, 'token'> {
  if (!write.world.get('user', write.userId)) write.world.put('user', newUser(write, email, language));
  acceptInvitations(write);
  const user = signedInUser(write);
  return { firstSignIn: !user.setupDone, user };
}

/** Stamped 1970, so that the row loses to Setup whatever the device's clock says. */
const newUser = ({ userId, now }: Write, email: string, language: Language): User => ({
  id: userId,
  ...UNSAVED,
  email,
  mainCurrency: 'USD',
  language,
  setupDone: false,
  createdAt: new Date(now).toISOString(),
});
