import { Platform, StyleSheet, View } from 'react-native';
import type { BackstageProps } from './backstage-props';

/** A short absence keeps the cursor and the scrolling. The lock takes the views from a hardware keyboard too. */
export function Backstage({ covered, locked, children }: BackstageProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      style={[styles.app, covered && styles.unseen, locked && styles.gone]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
  // iOS would destroy the native views, the navigator's too. There a keyboard obeys `aria-hidden`.
  gone: Platform.OS === 'ios' ? {} : { display: 'none' },
});
