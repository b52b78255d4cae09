import { ApiError, pullRequestSchema, pushRequestSchema } from '@cardfold/core/protocol';
import { applyPush, eraseUser, readGroups, signedInUser, stampOf } from '@cardfold/core/sync';
import { apiErrorOf, jsonBodies, type Mailer, type RateSource } from '@cardfold/server';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { authRoutes } from './auth-routes.ts';
import { createBackend, read } from './backend.ts';
import { budgetRoutes } from './budget-routes.ts';

/** A 401, a 429, or no answer at all. */
export type Fault = 'signedOut' | 'tooManyRequests' | 'timeout';

interface StandInOptions {
  mailer: Mailer;
  rates: RateSource | null;
  publicUrl: string;
  now?: () => number;
}

interface StandIn {
  app: Express;
  /** Every request meets this fault until it is set back to null. */
  simulate(fault: Fault | null): void;
}

const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, answer } = apiErrorOf(error);
  if (answer.code === 'serverFault') console.error(error);
  response.status(status).json(answer);
};

/** The server's routes with no database behind them. Everything is forgotten when the process ends. */
export function createStandIn({ mailer, rates, publicUrl, now = Date.now }: StandInOptions): StandIn {
  const backend = createBackend(mailer, now);
  const { rows, signIn, callerOf, writeFor } = backend;
  let fault: Fault | null = null;

  const app = express()
    .set('trust proxy', 'loopback')
    .set('etag', false)
    // Ahead of the faults, or the app would take itself to be offline and never meet them.
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    });
  app.use((_request, _response, next) => {
    if (fault !== 'timeout') next(fault && new ApiError(fault));
  });
  app.use(jsonBodies());
  app.use('/auth', authRoutes(backend));
  app.use('/budgets', budgetRoutes(backend, publicUrl));
  app.get('/sync', (request, response) => {
    response.json(rows.pull(callerOf(request), stampOf(read(pullRequestSchema, request.query).since)));
  });
  app.post('/sync', (request, response) => {
    response.json(
      writeFor(request, (write) => applyPush(write, readGroups(read(pushRequestSchema, request.body)))),
    );
  });
  app.get('/rates', async (request, response) => {
    callerOf(request);
    if (!rates) throw new ApiError('noRates');
    response.json(await rates.read());
  });
  app.delete('/account', (request, response) => {
    const user = signedInUser(rows.draft(callerOf(request)));
    writeFor(request, eraseUser);
    signIn.forget(user);
    response.sendStatus(204);
  });
  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(answerError);

  return {
    app,
    simulate(next) {
      fault = next;
    },
  };
}
