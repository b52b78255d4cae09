import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { BudgetsController } from './budgets.controller.ts';
import { BudgetsService } from './budgets.service.ts';

@Module({ imports: [AuthModule, SyncModule], controllers: [BudgetsController], providers: [BudgetsService] })
export class BudgetsModule {}
