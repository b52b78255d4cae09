import type { BackgroundRunner } from '../background-runner';

export const deviceBackgroundRunner = (): BackgroundRunner => null;
