import { ApiError } from '@cardfold/core/protocol';
import type { Id } from '@cardfold/core/rows';
import { CODE_LIFE_MS, codeRefusal, SESSION_LIFE_MS } from '@cardfold/core/sync';
import type { Language } from '@cardfold/core/text';
import { randomToken } from '@cardfold/server';

export class MemorySignIn {
  private readonly codes = new Map<
    string,
    { code: string; language: Language; wrongTries: number; expiresAt: Date }
  >();
  private readonly sessions = new Map<string, { userId: Id; usedAt: number }>();

  constructor(private readonly now: () => number) {}

  keepCode(email: string, code: string, language: Language): void {
    this.codes.set(email, { code, language, wrongTries: 0, expiresAt: new Date(this.now() + CODE_LIFE_MS) });
  }

  redeemCode(email: string, code: string): Language {
    const pending = this.codes.get(email);
    if (!pending) throw new ApiError('wrongCode');
    const refusal = codeRefusal(pending, pending.code === code, this.now());
    if (refusal) {
      pending.wrongTries++;
      throw new ApiError(refusal);
    }
    this.codes.delete(email);
    return pending.language;
  }

  openSession(userId: Id): string {
    const token = randomToken();
    this.sessions.set(token, { userId, usedAt: this.now() });
    return token;
  }

  userOf(token: string): Id {
    const session = this.sessions.get(token);
    if (!session || session.usedAt + SESSION_LIFE_MS <= this.now()) throw new ApiError('signedOut');
    session.usedAt = this.now();
    return session.userId;
  }

  closeSession(token: string): void {
    this.sessions.delete(token);
  }

  forget({ id, email }: { id: Id; email: string }): void {
    this.codes.delete(email);
    for (const [token, { userId }] of this.sessions) if (userId === id) this.closeSession(token);
  }
}
