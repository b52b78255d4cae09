import { ApiError } from '@cardfold/core/protocol';
import type { Allowance } from '@cardfold/core/sync';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { faultSummary } from '../database/faults.ts';
import type { Mail, Mailer } from '../mail/index.ts';
import { MAILER } from '../surroundings.ts';
import { RateLimits } from './rate-limits.ts';

@Injectable()
export class LimitedMailer {
  private readonly logger = new Logger('Mail');

  constructor(
    @Inject(MAILER) private readonly mailer: Mailer,
    private readonly limits: RateLimits,
  ) {}

  /** Mail that could not be sent is not counted, so that an outage leaves nobody locked out. */
  async send(mail: Mail, allowances: Allowance[]): Promise<void> {
    await this.limits.spend(allowances);
    try {
      await this.mailer.send(mail);
    } catch (error) {
      this.logger.warn(`A message could not be sent: ${faultSummary(error)}`);
      await this.limits.refund(allowances);
      throw new ApiError('mailUnavailable');
    }
  }
}
