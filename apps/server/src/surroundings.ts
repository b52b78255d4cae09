import { Module, type DynamicModule } from '@nestjs/common';
import type { Mailer } from './mail/index.ts';
import type { Settings } from './settings.ts';

export const SETTINGS = Symbol('Settings');
export const MAILER = Symbol('Mailer');

export abstract class Clock {
  abstract now(): number;
}

export interface Surroundings {
  settings: Settings;
  mailer: Mailer;
  now: () => number;
}

/** Lets any module inject what was handed to `createServer`. */
@Module({})
export class SurroundingsModule {
  static register({ settings, mailer, now }: Surroundings): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: MAILER, useValue: mailer },
      { provide: Clock, useValue: { now } },
    ];
    return { module: SurroundingsModule, global: true, providers, exports: providers };
  }
}
