import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** PostgreSQL's SQLSTATE, or a system or mail error's code. */
const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';

// Network errors, then the SQLSTATE classes for connections, exhausted resources and shutdowns, and a read-only standby.
const OUTAGE_CODE =
  /^(E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|(08|53|57)...|25006)$/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isOutage = (error: unknown): boolean =>
  error instanceof QueryRunnerAlreadyReleasedError ||
  error instanceof QueryRunnerProviderAlreadyReleasedError ||
  OUTAGE_CODE.test(codeOf(error)) ||
  (error instanceof Error && OUTAGE_MESSAGE.test(error.message));

const RACE_CODES = { uniqueViolation: '23505', foreignKeyViolation: '23503', deadlock: '40P01' };

/** Another transaction took an id, or removed a row, after this one had looked. */
export const isLostRace = (error: unknown): boolean => Object.values(RACE_CODES).includes(codeOf(error));

/** What may be logged of an error. Its message can quote an address or a row, so it is left out. */
export function faultSummary(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const constraint = 'constraint' in error ? error.constraint : undefined;
  return [error.name, codeOf(error), constraint].filter(Boolean).join(' ');
}

/** The stack without the message that heads it. */
export function faultFrames(error: unknown): string {
  if (!(error instanceof Error)) return '';
  const lines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}
