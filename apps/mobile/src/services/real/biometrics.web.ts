import type { Biometrics } from '../biometrics';

export const deviceBiometrics = (): Biometrics | null => null;
