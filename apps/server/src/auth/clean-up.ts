import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { EXPIRING_ENTITIES } from '../database/entities/index.ts';
import { faultSummary } from '../database/faults.ts';
import { Clock } from '../surroundings.ts';

@Injectable()
export class CleanUp {
  private readonly logger = new Logger('CleanUp');

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { name: 'clean-up' })
  async removeExpired(): Promise<void> {
    const expired = { expiresAt: LessThanOrEqual(new Date(this.clock.now())) };
    try {
      for (const entity of EXPIRING_ENTITIES) await this.database.manager.delete(entity, expired);
    } catch (error) {
      this.logger.warn(`Expired codes and sessions stay until the next run: ${faultSummary(error)}`);
    }
  }
}
