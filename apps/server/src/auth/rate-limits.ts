import { ApiError } from '@cardfold/core/protocol';
import type { Allowance } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RateLimitEntity } from '../database/entities/sign-in.ts';
import { Clock } from '../surroundings.ts';
import { KeyedHash } from './secrets.ts';

/** Counted in the database, so that every server shares the counts and a restart forgets none. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: DataSource,
    private readonly hash: KeyedHash,
    private readonly clock: Clock,
  ) {}

  /** Takes one use from every allowance, or from none if any has run out. */
  spend(allowances: Allowance[]): Promise<void> {
    const now = this.clock.now();
    return this.database.transaction(async (manager) => {
      for (const { key, most, windowMs } of allowances) {
        const [{ uses }] = await manager.query<[{ uses: number }]>(
          `INSERT INTO rate_limits AS counted ("keyHash", uses, "expiresAt") VALUES ($1, 1, $3)
           ON CONFLICT ("keyHash") DO UPDATE SET
             uses = CASE WHEN counted."expiresAt" > $2 THEN counted.uses + 1 ELSE 1 END,
             "expiresAt" = CASE WHEN counted."expiresAt" > $2 THEN counted."expiresAt" ELSE $3 END
           RETURNING uses`,
          [this.hash.of(key), new Date(now), new Date(now + windowMs)],
        );
        if (uses > most) throw new ApiError('tooManyRequests');
      }
    });
  }

  async refund(allowances: Allowance[]): Promise<void> {
    for (const { key } of allowances) {
      await this.database.manager.decrement(RateLimitEntity, { keyHash: this.hash.of(key) }, 'uses', 1);
    }
  }
}
