import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({ app: { flex: 1 }, unseen: { opacity: 0 }, gone: { display: 'none' } });
