import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Mark } from '@/components/shell/brand';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { offerBiometrics } from '@/src/store/actions/lock';
import { selectLock } from '@/src/store/selectors/lock';
import { PinCheck } from './pin-check';
import { useBiometricsState } from './use-biometrics-state';

/** Neither the keyboard nor Android's Back may go on working the screen behind the lock. */
function useInputCutOff() {
  useEffect(() => {
    Keyboard.dismiss();
    // A link can open a form that takes the cursor.
    const shown = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => shown.remove();
  }, []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);
}

/** What the user meets while the app is locked: the system's biometric prompt first, and the PIN under it. */
export function Unlock() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lock = useAppSelector(selectLock);
  const biometricsReady = useBiometricsState() === 'ready';
  const promptDue = useAppSelector(({ lock: { away, prompted } }) => !away && !prompted);

  useInputCutOff();
  useEffect(() => {
    if (promptDue) void dispatch(offerBiometrics());
  }, [promptDue, dispatch]);

  if (!lock) return null;
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <ScrollView contentContainerStyle={styles.centre}>
        <Mark size={56} />
        <PinCheck
          title={t('lock.enter')}
          lock={lock}
          onBiometrics={
            lock.biometricsOn && biometricsReady ? () => void dispatch(offerBiometrics()) : undefined
          }
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
});
