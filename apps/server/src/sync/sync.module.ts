import { Module } from '@nestjs/common';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';
import { SyncedRows } from './synced-rows.ts';

@Module({ controllers: [SyncController], providers: [SyncService, SyncedRows], exports: [SyncedRows] })
export class SyncModule {}
