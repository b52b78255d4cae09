import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@cardfold/core/protocol';
import { Inject, Injectable } from '@nestjs/common';
import type { Settings } from '../settings.ts';
import { SETTINGS } from '../surroundings.ts';

export const randomCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Codes and addresses are few enough to try them all, so their hashes need a key that the database lacks. */
@Injectable()
export class KeyedHash {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  of(...parts: string[]): string {
    return createHmac('sha256', this.settings.authSecret).update(JSON.stringify(parts)).digest('base64url');
  }
}
