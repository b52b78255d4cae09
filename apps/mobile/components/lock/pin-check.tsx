import { TRIES_BEFORE_WAIT, triesLeft, waitLeft, type LockSettings } from '@cardfold/core/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { LinkButton, useConfirm } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useApp, useAppDispatch } from '@/hooks/use-store';
import { checkWait, offerPin } from '@/src/store/actions/lock';
import { endSession } from '@/src/store/actions/session';
import { PinPad } from './pin-pad';

const TICK_MS = 250;

function useSecondsToWait(lock: LockSettings): number {
  const { services, store } = useApp();
  const [now, setNow] = useState(services.now);
  const waiting = lock.lockedUntil !== null;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => {
      setNow(services.now());
      void store.dispatch(checkWait());
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [waiting, services, store]);
  return Math.ceil(waitLeft(lock, now) / 1000);
}

interface PinCheckProps {
  title: string;
  lock: LockSettings;
  onPassed?: () => void;
  onBiometrics?: () => void;
}

/** Asks for the present PIN. Wrong ones count towards the wait wherever it is asked for. */
export function PinCheck({ title, lock, onPassed, onBiometrics }: PinCheckProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const seconds = useSecondsToWait(lock);

  const wrong = triesLeft(lock) < TRIES_BEFORE_WAIT ? t('lock.wrong', { count: triesLeft(lock) }) : undefined;
  const error = seconds > 0 ? t('lock.tooMany') : wrong;
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const forget = async () => {
    if (
      await confirm({
        title: t('lock.forgotTitle'),
        message: t('lock.forgotMessage'),
        action: t('lock.forgotAction'),
      })
    )
      await attempt(dispatch(endSession('pinForgotten')));
  };

  return (
    <PinPad
      title={title}
      length={lock.pinLength}
      error={error}
      hint={seconds > 0 ? t('lock.wait', { count: seconds }) : undefined}
      disabled={seconds > 0}
      onComplete={(pin) => attempt(dispatch(offerPin(pin)).then((right) => right && onPassed?.()))}
      onBiometrics={onBiometrics}
    >
      <LinkButton label={t('lock.forgot')} onPress={() => void forget()} />
    </PinPad>
  );
}
