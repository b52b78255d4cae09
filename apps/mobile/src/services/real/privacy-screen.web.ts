import type { PrivacyScreen } from '../privacy-screen';

export const devicePrivacyScreen = (): PrivacyScreen | null => null;
