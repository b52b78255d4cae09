import { ERROR_STATUS, type ErrorAnswer, type ErrorCode } from './errors.ts';

// For whoever reads the API directly. The app shows its own translation of the code.
const MESSAGES: Record<ErrorCode, string> = {
  invalidRequest: 'The request is not well formed.',
  wrongCode: 'The code is wrong or has expired.',
  signedOut: 'Sign in to continue.',
  forbidden: 'You are not allowed to do this.',
  notFound: 'There is nothing here.',
  alreadyMember: 'This address is already in the budget.',
  clockAhead: 'The edit is stamped later than the time on the server.',
  currencyFixed: 'The currency cannot change once amounts are recorded in it.',
  missingReference: 'The row refers to something that does not exist.',
  tooLarge: 'The request is too large.',
  invalidRow: 'The row is not well formed.',
  invalidAmount: 'The amount has more digits or decimals than its currency allows.',
  brokenPlan: 'The instalments do not match their plan.',
  tooManyTries: 'Too many wrong codes. Request a new one.',
  tooManyRequests: 'Too many requests. Try again later.',
  serverFault: 'Something went wrong on the server.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
  mailUnavailable: 'The server cannot send e-mail at the moment. Try again shortly.',
  noRates: 'The server has no exchange rates.',
};

/** Thrown anywhere below a route, it becomes that route's answer. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message = MESSAGES[code]) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
  }

  get answer(): ErrorAnswer {
    return { code: this.code, message: this.message };
  }
}
