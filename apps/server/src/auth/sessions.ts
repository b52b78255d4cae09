import { createHash } from 'node:crypto';
import { ApiError } from '@cardfold/core/protocol';
import type { Id } from '@cardfold/core/rows';
import { SESSION_LIFE_MS, SESSION_RENEWAL_MS } from '@cardfold/core/sync';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { EntityManager, Repository } from 'typeorm';
import { SessionEntity } from '../database/entities/sign-in.ts';
import { Clock } from '../surroundings.ts';

// A token is too long to guess, so its hash needs no key, and a new AUTH_SECRET signs nobody out.
const keyOf = (token: string) => ({ tokenHash: createHash('sha256').update(token).digest('base64url') });

@Injectable()
export class Sessions {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    private readonly clock: Clock,
  ) {}

  async open(manager: EntityManager, userId: Id, token: string): Promise<void> {
    await manager.insert(SessionEntity, { ...keyOf(token), userId, expiresAt: this.fullLife() });
  }

  async userOf(token: string): Promise<Id> {
    const session = await this.sessions.findOneBy(keyOf(token));
    const leftMs = (session?.expiresAt.getTime() ?? 0) - this.clock.now();
    if (!session || leftMs <= 0) throw new ApiError('signedOut');
    if (leftMs < SESSION_LIFE_MS - SESSION_RENEWAL_MS) {
      await this.sessions.update(keyOf(token), { expiresAt: this.fullLife() });
    }
    return session.userId;
  }

  async close(token: string): Promise<void> {
    await this.sessions.delete(keyOf(token));
  }

  private fullLife(): Date {
    return new Date(this.clock.now() + SESSION_LIFE_MS);
  }
}
