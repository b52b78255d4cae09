import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from '../biometrics';

export const deviceBiometrics = (): Biometrics | null => ({
  async state() {
    if (!(await hasHardwareAsync())) return 'absent';
    return (await isEnrolledAsync()) ? 'ready' : 'notEnrolled';
  },
  async recognise({ prompt, cancel }) {
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // The fallback is Cardfold's PIN: whoever borrows the phone may well know its passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
      requireConfirmation: false,
    });
    return success;
  },
});
