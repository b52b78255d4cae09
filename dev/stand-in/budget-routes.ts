import { budgetPatchSchema, invitationSchema, newBudgetSchema } from '@cardfold/core/protocol';
import { field, type Id } from '@cardfold/core/rows';
import * as rules from '@cardfold/core/sync';
import { invitationMail } from '@cardfold/server';
import { Router, type Request, type RequestHandler } from 'express';
import { read, type Backend } from './backend.ts';

const idIn = (request: Request, name: string): Id => read(field.id, request.params[name]);

export function budgetRoutes({ rows, callerOf, writeFor, send }: Backend, publicUrl: string): Router {
  const inBudget =
    (status: number, rule: (write: rules.Write, budgetId: Id, request: Request) => unknown): RequestHandler =>
    (request, response) => {
      response.status(status).json(writeFor(request, (write) => rule(write, idIn(request, 'id'), request)));
    };

  const mailInvitation: RequestHandler = async (request, _response, next) => {
    const draft = rows.draft(callerOf(request));
    const letter = rules.invitationLetter(draft, idIn(request, 'id'), read(invitationSchema, request.body));
    await send(invitationMail({ ...letter, publicUrl }), rules.invitationAllowances(draft.userId, letter.to));
    next();
  };

  return Router()
    .post('/', (request, response) => {
      const budget = writeFor(request, (write) =>
        rules.createBudget(write, read(newBudgetSchema, request.body)),
      );
      response.status(201).json(budget);
    })
    .patch(
      '/:id',
      inBudget(200, (write, id, { body }) => rules.changeBudget(write, id, read(budgetPatchSchema, body))),
    )
    .delete('/:id', inBudget(204, rules.dissolveBudget))
    .post(
      '/:id/invites',
      mailInvitation,
      inBudget(201, (write, id, { body }) => rules.invite(write, id, read(invitationSchema, body))),
    )
    .delete(
      '/:id/invites/:email',
      inBudget(204, (write, id, { params }) =>
        rules.withdrawInvitation(write, id, read(field.email, params.email)),
      ),
    )
    .delete(
      '/:id/members/:userId',
      inBudget(204, (write, id, request) => rules.endMembership(write, id, idIn(request, 'userId'))),
    )
    .put(
      '/:id/accounts/:accountId',
      inBudget(204, (write, id, request) => rules.shareAccount(write, id, idIn(request, 'accountId'))),
    )
    .delete(
      '/:id/accounts/:accountId',
      inBudget(204, (write, id, request) => rules.unshareAccount(write, id, idIn(request, 'accountId'))),
    );
}
