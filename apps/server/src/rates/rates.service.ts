import type { RateSnapshot } from '@cardfold/core/money';
import { ApiError } from '@cardfold/core/protocol';
import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { RateSnapshotEntity } from '../database/entities/rate-snapshot.ts';
import type { RateSource } from './rate-source.ts';

export const RATE_SOURCE = Symbol('RateSource');

const ONLY_ROW = { id: 1 };

@Injectable()
export class RatesService implements OnApplicationBootstrap {
  private readonly logger = new Logger('Rates');

  constructor(
    @Inject(RATE_SOURCE) private readonly source: RateSource | null,
    @InjectRepository(RateSnapshotEntity) private readonly snapshots: Repository<RateSnapshotEntity>,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.source) await this.refresh();
    else this.logger.warn('RATES_SOURCE is not set, so no exchange rates are fetched. See docs/server.md.');
  }

  @Cron(CronExpression.EVERY_HOUR, { name: 'rates', waitForCompletion: true })
  async refresh(): Promise<void> {
    if (!this.source) return;
    try {
      await this.snapshots.upsert({ ...ONLY_ROW, snapshot: await this.source.read() }, ['id']);
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      this.logger.warn(`The rates stay as they were, because RATES_SOURCE could not be used: ${reason}`);
    }
  }

  async latest(): Promise<RateSnapshot> {
    const stored = await this.snapshots.findOneBy(ONLY_ROW);
    if (!stored) throw new ApiError('noRates');
    return stored.snapshot;
  }
}
