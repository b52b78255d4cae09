import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Mark } from '@/components/shell/brand';
import { CoveredContext, QuestionHost } from '@/components/ui';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectLocked, selectLockOn } from '@/src/store/selectors/lock';
import { Backstage } from './backstage';
import { Unlock } from './unlock';

function usePrivacyScreen() {
  const { privacyScreen } = useApp().services;
  const wanted = useAppSelector(selectLockOn) ? privacyScreen : null;
  useEffect(() => {
    if (!wanted) return;
    void wanted.raise();
    // It fails only when the window has gone, and the window's flag with it.
    return () => void wanted.lower().catch(() => undefined);
  }, [wanted]);
  return wanted !== null;
}

/**
 * Stands in front of the whole app. What is behind it is not drawn, focused or read aloud, but it
 * keeps running: a form keeps its input and the navigator follows links, which under `Activity` it would miss.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const locked = useAppSelector(selectLocked);
  const away = useAppSelector(({ lock }) => lock.away);
  // A phone shows the app's last frame on its return, before the app can decide anything.
  const covered = (usePrivacyScreen() && away) || locked;

  // A browser keeps the link in its address, so there nothing need be built before the first unlock.
  const [built, setBuilt] = useState(Platform.OS !== 'web');
  if (!built && !locked) setBuilt(true);

  return (
    <>
      <Backstage covered={covered} locked={locked}>
        <CoveredContext value={covered}>{built && children}</CoveredContext>
      </Backstage>
      {covered && (
        <View style={[StyleSheet.absoluteFill, !locked && styles.centre]}>
          {locked ? (
            <QuestionHost>
              <Unlock />
            </QuestionHost>
          ) : (
            <Mark size={96} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
