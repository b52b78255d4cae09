import * as z from 'zod';
import { field, KINDS, ROW_SCHEMAS, type Change, type Kind } from '../rows/index.ts';
import { errorCodeSchema } from './errors.ts';

export const PULL_PAGE_ROWS = 1000;
export const MOST_PUSH_ROWS = 1000;
export const MOST_PUSH_BYTES = 4 * 1024 * 1024;
export const MOST_CLOCK_LEAD_MS = 60_000;

const changeOf = (kind: Kind) => z.object({ kind: z.literal(kind), row: ROW_SCHEMAS[kind] });

/** Asserted, because the types cannot follow each kind to its own row through `map`. */
export const changeSchema = z.discriminatedUnion(
  'kind',
  KINDS.map(changeOf) as [ReturnType<typeof changeOf>],
) as z.ZodType as z.ZodType<Change>;

export const pullRequestSchema = z.object({ since: z.iso.datetime({ offset: true }).optional() });
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullAnswerSchema = z.object({
  changes: z.array(changeSchema),
  /** Rows that this user may no longer see. */
  gone: z.array(z.object({ kind: z.enum(KINDS), id: field.id })),
  /** Sent back as `since`, and never interpreted. */
  cursor: z.string(),
  more: z.boolean(),
  serverTime: field.moment,
});
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

/** Rows are read group by group, so that a bad one refuses only its own. */
export const pushRequestSchema = z.object({ groups: z.array(z.array(z.unknown())) });
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushAnswerSchema = z.object({
  /** Groups are named by their index in the push. Those not named were applied. */
  rejected: z.array(z.object({ group: z.int(), status: z.int(), code: errorCodeSchema })),
  superseded: z.array(z.int()),
  serverTime: field.moment,
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
