import { ApiError } from '@cardfold/core/protocol';
import type { Allowance, Write } from '@cardfold/core/sync';
import { bearerTokenOf, invalidRequest, type Mail, type Mailer } from '@cardfold/server';
import type { Request } from 'express';
import type * as z from 'zod';
import { MemoryLimits } from './memory-limits.ts';
import { MemoryRows } from './memory-rows.ts';
import { MemorySignIn } from './memory-sign-in.ts';

/** The stand-in's state, and the steps that its routes share. */
export function createBackend(mailer: Mailer, now: () => number) {
  const [rows, signIn, limits] = [new MemoryRows(now), new MemorySignIn(now), new MemoryLimits(now)];
  const callerOf = (request: Request) => signIn.userOf(bearerTokenOf(request));
  return {
    rows,
    signIn,
    limits,
    callerOf,
    writeFor: <Answer>(request: Request, rule: (write: Write) => Answer) =>
      rows.write(callerOf(request), rule),
    async send(mail: Mail, allowances: Allowance[]) {
      const refund = limits.spend(allowances);
      await mailer.send(mail).catch(() => {
        refund();
        throw new ApiError('mailUnavailable');
      });
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;

export function read<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidRequest(result.error.issues);
  return result.data;
}
