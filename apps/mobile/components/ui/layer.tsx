import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

/** True behind the lock. A modal is drawn outside its parent, so each must hide itself. */
export const CoveredContext = createContext(false);

const TopLayerContext = createContext<string | undefined>(undefined);
const OpenLayerContext = createContext((_id: string): (() => void) | undefined => undefined);

export function LayerHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<string[]>([]);
  const [open] = useState(() => (id: string) => {
    setLayers((below) => [...below, id]);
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
  const id = useId();
  const open = use(OpenLayerContext);
  const top = use(TopLayerContext) ?? id;
  useEffect(() => open(id), [open, id]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={!use(CoveredContext)}
      aria-label={title}
      aria-hidden={top !== id}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {children}
    </Modal>
  );
}
