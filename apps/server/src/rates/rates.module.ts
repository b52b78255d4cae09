import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { RateSnapshotEntity } from '../database/entities/rate-snapshot.ts';
import type { RateSource } from './rate-source.ts';
import { RatesController } from './rates.controller.ts';
import { RATE_SOURCE, RatesService } from './rates.service.ts';

@Module({})
export class RatesModule {
  /** With no source the server contacts nobody, and serves the snapshot that it last stored, if any. */
  static register(source: RateSource | null): DynamicModule {
    return {
      module: RatesModule,
      imports: [TypeOrmModule.forFeature([RateSnapshotEntity])],
      controllers: [RatesController],
      providers: [RatesService, { provide: RATE_SOURCE, useValue: source }],
    };
  }
}
