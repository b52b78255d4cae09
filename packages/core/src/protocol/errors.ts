import * as z from 'zod';

/** Every code that the server answers with, for a whole request or one group of a push, and its status. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  wrongCode: 401,
  signedOut: 401,
  forbidden: 403,
  notFound: 404,
  alreadyMember: 409,
  clockAhead: 409,
  currencyFixed: 409,
  missingReference: 409,
  tooLarge: 413,
  invalidRow: 422,
  invalidAmount: 422,
  brokenPlan: 422,
  tooManyTries: 429,
  tooManyRequests: 429,
  serverFault: 500,
  unavailable: 503,
  mailUnavailable: 503,
  noRates: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorAnswerSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
