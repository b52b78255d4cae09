import { randomUUID } from 'node:crypto';
import type { CodeRequest, VerifyAnswer, VerifyRequest } from '@cardfold/core/protocol';
import { admit, clientAllowances, codeAllowances } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { UserEntity } from '../database/entities/people.ts';
import { signInMail } from '../mail/index.ts';
import { SyncedRows } from '../sync/synced-rows.ts';
import { LimitedMailer } from './limited-mailer.ts';
import { RateLimits } from './rate-limits.ts';
import { randomCode } from './secrets.ts';
import { Sessions } from './sessions.ts';
import { SignInCodes } from './sign-in-codes.ts';

@Injectable()
export class AuthService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    private readonly rows: SyncedRows,
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
    private readonly limits: RateLimits,
    private readonly mailer: LimitedMailer,
  ) {}

  /** It never looks at the users, so neither its answer nor its timing tells whether an address has an account. */
  async requestCode({ email, language = 'en' }: CodeRequest, ip: string): Promise<void> {
    await this.limits.spend(clientAllowances(normalizeIp(ip)));
    const code = randomCode();
    // Kept only once sent, or a mail outage would hand out fresh tries without counting them.
    await this.mailer.send(signInMail({ to: email, language, code }), codeAllowances(email));
    await this.codes.keep(email, code, language);
  }

  async verify({ email, code }: VerifyRequest): Promise<VerifyAnswer> {
    const language = await this.codes.redeem(email, code);
    const userId = (await this.users.findOneBy({ email }))?.id ?? randomUUID();
    const admitted = await this.rows.write({
      userId,
      address: email,
      async load(loader) {
        const invitations = await loader.where('membership', `email = $1 AND status = 'invited'`, email);
        await loader.budgets(invitations.map(({ budgetId }) => budgetId));
      },
      rule: (write) => admit(write, email, language),
    });
    return { token: await this.sessions.open(userId), ...admitted };
  }
}
