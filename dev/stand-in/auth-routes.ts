import { randomUUID } from 'node:crypto';
import { codeRequestSchema, verifyRequestSchema } from '@cardfold/core/protocol';
import { admit, clientAllowances, codeAllowances, userAt } from '@cardfold/core/sync';
import { bearerTokenOf, randomCode, signInMail } from '@cardfold/server';
import { Router } from 'express';
import { read, type Backend } from './backend.ts';

export const authRoutes = ({ rows, signIn, limits, callerOf, send }: Backend): Router =>
  Router()
    .post('/request-code', async (request, response) => {
      const { email, language = 'en' } = read(codeRequestSchema, request.body);
      limits.spend(clientAllowances(String(request.ip)));
      const code = randomCode();
      await send(signInMail({ to: email, language, code }), codeAllowances(email));
      signIn.keepCode(email, code, language);
      response.sendStatus(204);
    })
    .post('/verify', (request, response) => {
      const { email, code } = read(verifyRequestSchema, request.body);
      const language = signIn.redeemCode(email, code);
      const userId = userAt(rows.world, email)?.id ?? randomUUID();
      const admitted = rows.write(userId, (write) => admit(write, email, language));
      response.json({ token: signIn.openSession(userId), ...admitted });
    })
    .post('/sign-out', (request, response) => {
      callerOf(request);
      signIn.closeSession(bearerTokenOf(request));
      response.sendStatus(204);
    });
