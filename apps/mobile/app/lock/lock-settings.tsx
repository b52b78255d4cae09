import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NewPin } from '@/components/lock/new-pin';
import { PinCheck } from '@/components/lock/pin-check';
import { useBiometricsState } from '@/components/lock/use-biometrics-state';
import { Banner, LinkButton, ListItem, ListSurface, Page, SwitchItem, useToast } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { choosePin, removeLock, switchBiometrics } from '@/src/store/actions/lock';
import { selectLock, selectLocked } from '@/src/store/selectors/lock';
import type { Thunk } from '@/src/store/store';

/** All but `choose` begin by asking for the present PIN. */
type Step = 'choose' | 'change' | 'remove' | 'biometrics';

function LockOptions({ begin }: { begin: (step: Step) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const lock = useAppSelector(selectLock);
  const biometrics = useBiometricsState();
  return (
    <>
      <ListSurface>
        <SwitchItem
          icon="lock-closed"
          title={t('lock.switch')}
          detail={t('lock.switchDetail')}
          value={lock !== null}
          onChange={(on) => begin(on ? 'choose' : 'remove')}
        />
        {lock && <ListItem icon="keypad" title={t('lock.change')} onPress={() => begin('change')} />}
        {lock && biometrics !== 'absent' && (
          <SwitchItem
            icon="finger-print"
            title={t('lock.useBiometrics')}
            detail={t(biometrics === 'ready' ? 'lock.biometricsDetail' : 'lock.notEnrolled')}
            disabled={biometrics !== 'ready' && !lock.biometricsOn}
            value={lock.biometricsOn}
            onChange={(on) => (on ? begin('biometrics') : void attempt(dispatch(switchBiometrics(false))))}
          />
        )}
      </ListSurface>
      <Banner
        tone="secondary"
        icon="shield-checkmark"
        message={t(Platform.OS === 'web' ? 'lock.onTheWeb' : 'lock.onAPhone')}
      />
    </>
  );
}

export function LockSettingsPage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const lock = useAppSelector(selectLock);
  const [step, setStep] = useState<Step | null>(null);
  // A PIN that was given before the app locked no longer says who is here.
  if (useAppSelector(selectLocked) && step) setStep(null);

  const finish = async (work: Thunk, confirmation: string | null) => {
    if (await attempt(dispatch(work))) toast(confirmation);
    setStep(null);
  };
  const goOn = () => {
    if (step === 'change') setStep('choose');
    else if (step === 'remove') void finish(removeLock(), t('lock.removed'));
    else void finish(switchBiometrics(true), null);
  };
  const begin = (first: Step) => {
    // It would lie over the keys.
    toast(null);
    setStep(first);
  };

  return (
    <Page
      title={t('places.LockSettings')}
      actions={step && <LinkButton label={t('common.cancel')} onPress={() => setStep(null)} />}
    >
      {step === 'choose' ? (
        <NewPin onChosen={(pin) => void finish(choosePin(pin), t(lock ? 'lock.changed' : 'lock.set'))} />
      ) : step && lock ? (
        <PinCheck title={t('lock.enterCurrent')} lock={lock} onPassed={goOn} />
      ) : (
        <LockOptions begin={begin} />
      )}
    </Page>
  );
}
