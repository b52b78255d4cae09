import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice } from '@/components/ui';
import { SPACE } from '@/constants/theme';

export function FaultNotice({ cause, onRetry }: { cause: 'storage' | 'screen'; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.notice}>
      <EmptyNotice
        icon="warning"
        title={t('fault.title')}
        message={t(`fault.${cause}`)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Shows a way on instead of a blank screen when drawing fails. */
export class FaultBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <FaultNotice cause="screen" onRetry={() => this.setState({ failed: false })} />;
  }
}

const styles = StyleSheet.create({ notice: { flex: 1, justifyContent: 'center', padding: SPACE.gutter } });
