import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useId, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

/** True behind the lock. A modal is drawn outside its parent, so each must hide itself. */
export const CoveredContext = createContext(false);

/** Whether the lock, or on a phone a screen that a link opened, now lies over the one that opened a dialog. */
export function useIsCovered(): boolean {
  const screen = use(NavigationContext);
  const buried = useSyncExternalStore(
    (onChange) => {
      const stops = [screen?.addListener('focus', onChange), screen?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => Platform.OS !== 'web' && screen?.isFocused() === false,
  );
  return use(CoveredContext) || buried;
}

const TopLayerContext = createContext<string | undefined>(undefined);
const OpenLayerContext = createContext((_id: string): (() => void) | undefined => undefined);
/** A layer's id starts with the id of the one that it was opened from. */
const OuterLayerContext = createContext('');

export function LayerHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<string[]>([]);
  const [open] = useState(() => (id: string) => {
    // When two open together, the inner one reports first.
    const isInner = (other: string) => other.startsWith(id);
    setLayers((all) => [...all.filter((each) => !isInner(each)), id, ...all.filter(isInner)]);
    return () => setLayers((all) => all.filter((each) => each !== id));
  });
  return (
    <OpenLayerContext value={open}>
      <TopLayerContext value={layers.length > 1 ? layers.at(-1) : undefined}>{children}</TopLayerContext>
    </OpenLayerContext>
  );
}

interface LayerProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** Lies over the whole window while it is mounted. A screen reader hears only the uppermost. */
export function Layer({ title, onClose, onShow, children }: LayerProps) {
  const id = use(OuterLayerContext) + useId();
  const open = use(OpenLayerContext);
  const top = use(TopLayerContext) ?? id;
  const covered = useIsCovered();
  useEffect(() => open(id), [open, id]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={!covered}
      aria-label={title}
      aria-hidden={top !== id}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <OuterLayerContext value={id}>{children}</OuterLayerContext>
    </Modal>
  );
}
