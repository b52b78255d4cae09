import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { CoveredContext } from '@/components/ui';

/** A modal covers the sidebar too, holds the focus and closes on Escape. */
export function Overlay({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const onTop = useIsFocused();
  const covered = use(CoveredContext);
  return (
    <Modal transparent visible={onTop && !covered} aria-label={title} onRequestClose={onClose}>
      {/* Takes the first focus, which would otherwise ring Close or Delete although Enter saves. */}
      <View tabIndex={-1} style={styles.focus}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ focus: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
