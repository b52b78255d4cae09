import {
  budgetPatchSchema,
  invitationSchema,
  newBudgetSchema,
  type BudgetPatch,
  type Invitation,
  type NewBudget,
} from '@cardfold/core/protocol';
import { budgetSchema, field, membershipSchema } from '@cardfold/core/rows';
import { Body, Controller, Delete, HttpCode, Param, Patch, Post, Put } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/caller.ts';
import { BudgetsService } from './budgets.service.ts';

const IdParam = (name: string) => Param(name, { schema: field.id });

@Controller('budgets')
export class BudgetsController {
  constructor(private readonly budgets: BudgetsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: budgetSchema })
  create(@UserId() userId: string, @Body({ schema: newBudgetSchema }) budget: NewBudget) {
    return this.budgets.create(userId, budget);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: budgetSchema })
  change(
    @UserId() userId: string,
    @IdParam('id') id: string,
    @Body({ schema: budgetPatchSchema }) patch: BudgetPatch,
  ) {
    return this.budgets.change(userId, id, patch);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@UserId() userId: string, @IdParam('id') id: string) {
    return this.budgets.delete(userId, id);
  }

  @Post(':id/invites')
  @ApiCreatedResponse({ standardSchema: membershipSchema })
  invite(
    @UserId() userId: string,
    @IdParam('id') id: string,
    @Body({ schema: invitationSchema }) invitation: Invitation,
  ) {
    return this.budgets.invite(userId, id, invitation);
  }

  @Delete(':id/invites/:email')
  @HttpCode(204)
  withdrawInvitation(
    @UserId() userId: string,
    @IdParam('id') id: string,
    @Param('email', { schema: field.email }) email: string,
  ) {
    return this.budgets.withdrawInvitation(userId, id, email);
  }

  @Delete(':id/members/:userId')
  @HttpCode(204)
  endMembership(@UserId() userId: string, @IdParam('id') id: string, @IdParam('userId') memberId: string) {
    return this.budgets.endMembership(userId, id, memberId);
  }

  @Put(':id/accounts/:accountId')
  @HttpCode(204)
  share(@UserId() userId: string, @IdParam('id') id: string, @IdParam('accountId') accountId: string) {
    return this.budgets.share(userId, id, accountId);
  }

  @Delete(':id/accounts/:accountId')
  @HttpCode(204)
  unshare(@UserId() userId: string, @IdParam('id') id: string, @IdParam('accountId') accountId: string) {
    return this.budgets.unshare(userId, id, accountId);
  }
}
