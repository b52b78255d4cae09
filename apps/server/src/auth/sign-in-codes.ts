import { ApiError } from '@cardfold/core/protocol';
import { accept, refuse } from '@cardfold/core/result';
import { CODE_LIFE_MS, codeRefusal } from '@cardfold/core/sync';
import type { Language } from '@cardfold/core/text';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SignInCodeEntity } from '../database/entities/sign-in.ts';
import { Clock } from '../surroundings.ts';
import { KeyedHash } from './secrets.ts';

@Injectable()
export class SignInCodes {
  constructor(
    private readonly database: DataSource,
    private readonly hash: KeyedHash,
    private readonly clock: Clock,
  ) {}

  /** Replaces the address's earlier code, and with it the count of wrong tries. */
  async keep(email: string, code: string, language: Language): Promise<void> {
    const expiresAt = new Date(this.clock.now() + CODE_LIFE_MS);
    const pending = {
      ...this.keyOf(email),
      codeHash: this.hash.of(email, code),
      language,
      wrongTries: 0,
      expiresAt,
    };
    await this.database.manager.upsert(SignInCodeEntity, pending, ['emailHash']);
  }

  /** Uses the code up, and gives the language that it was requested in. */
  async redeem(email: string, code: string): Promise<Language> {
    const where = this.keyOf(email);
    // The lock makes guesses take turns. A refusal is thrown only after its count has been committed.
    const outcome = await this.database.transaction(async (manager) => {
      const pending = await manager.findOne(SignInCodeEntity, { where, lock: { mode: 'pessimistic_write' } });
      if (!pending) return refuse('wrongCode');
      const refusal = codeRefusal(pending, pending.codeHash === this.hash.of(email, code), this.clock.now());
      if (refusal === 'wrongCode') await manager.increment(SignInCodeEntity, where, 'wrongTries', 1);
      if (refusal) return refuse(refusal);
      await this.forget(manager, email);
      return accept(pending.language);
    });
    if (!outcome.ok) throw new ApiError(outcome.error);
    return outcome.value;
  }

  async forget(manager: EntityManager, email: string): Promise<void> {
    await manager.delete(SignInCodeEntity, this.keyOf(email));
  }

  private keyOf(email: string) {
    return { emailHash: this.hash.of(email) };
  }
}
