import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTES, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { PaletteContext, useIsWide } from '@/hooks/use-look';
import { LinkButton } from './buttons';
import { Label } from './label';
import { Rise } from './rise';

const SHOWN_MS = 5000;
const ABOVE_TABS = 84;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A null message takes the current toast away. */
type ShowToast = (message: string | null, action?: Toast['action']) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export const useToast = (): ShowToast => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const [toast, setToast] = useState<Toast | null>(null);
  const [show] = useState(
    (): ShowToast => (message, action) => setToast(message ? { message, action } : null),
  );

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={show}>
      {children}
      <PaletteContext value={PALETTES.dark}>
        <View
          role="status"
          aria-live="polite"
          style={[styles.stage, { bottom: insets.bottom + (wide ? SPACE.xl : ABOVE_TABS) }]}
        >
          {toast && (
            <Rise style={styles.toast}>
              <Label variant="detail" style={styles.message}>
                {toast.message}
              </Label>
              {toast.action && <LinkButton label={toast.action.label} onPress={act} />}
            </Rise>
          )}
        </View>
      </PaletteContext>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: SIZE.dialog,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: PALETTES.dark.border,
    backgroundColor: PALETTES.dark.well,
    boxShadow: SHADOW.raised,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
});
