import { useEffect, type ComponentProps } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsCovered, type Layer } from './layer';

/**
 * A view on the window, not a modal. iOS refuses a modal beside one that is up, and when two nested
 * ones close together it can leave the outer one behind, unseen and taking every touch.
 */
export function TopLayer({ onClose, children }: ComponentProps<typeof Layer>) {
  // The keyboard has a higher window of its own.
  useEffect(() => Keyboard.dismiss(), []);
  if (useIsCovered()) return null;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
