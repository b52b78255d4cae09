import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from '@/components/ui';

/** A layer covers the sidebar too, holds the focus and closes on Escape. */
export function Overlay({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  if (!useIsFocused()) return null;
  return (
    <Layer title={title} onClose={onClose}>
      {/* Takes the first focus, which would otherwise ring Close or Delete although Enter saves. */}
      <View tabIndex={-1} style={styles.focus}>
        {children}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({ focus: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
