import { randomUUID } from 'node:crypto';
import type { CodeRequest, VerifyAnswer, VerifyRequest } from '@cardfold/core/protocol';
import { admit, clientAllowances, codeAllowances, userAt } from '@cardfold/core/sync';
import type { Language } from '@cardfold/core/text';
import { Injectable } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { UserEntity } from '../database/entities/people.ts';
import { signInMail } from '../mail/index.ts';
import { SyncedRows } from '../sync/synced-rows.ts';
import { LimitedMailer } from './limited-mailer.ts';
import { RateLimits } from './rate-limits.ts';
import { randomCode, randomToken } from './secrets.ts';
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
    const token = randomToken();
    for (;;) {
      const admitted = await this.tryToAdmit(email, language, token);
      if (admitted) return { token, ...admitted };
    }
  }

  /** Null if another device created or deleted the address's user before this one had the address's lock. */
  private async tryToAdmit(email: string, language: Language, token: string) {
    const knownId = (await this.users.findOneBy({ email }))?.id;
    const userId = knownId ?? randomUUID();
    return this.rows.write({
      userId,
      address: email,
      async load(loader) {
        await loader.by('user', 'email', [email]);
        const invitations = await loader.where('membership', `email = $1 AND status = 'invited'`, email);
        await loader.budgets(invitations.map(({ budgetId }) => budgetId));
      },
      rule: (write) => (userAt(write.world, email)?.id === knownId ? admit(write, email, language) : null),
      finish: async (manager, admitted) => admitted && this.sessions.open(manager, userId, token),
    });
  }
}
