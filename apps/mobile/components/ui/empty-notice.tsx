import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-look';
import { ActionButton } from './buttons';
import { Tile, type IconName } from './glyph';
import { Label } from './label';
import { Stack } from './layout';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Says that there is nothing here, and what to do next. */
export function EmptyNotice({ icon, title, message, action }: EmptyNoticeProps) {
  return (
    <Stack style={styles.notice}>
      <Tile icon={icon} size={60} />
      <Label variant="heading" centered>
        {title}
      </Label>
      <Label tone="secondary" centered>
        {message}
      </Label>
      {action && <ActionButton {...action} style={styles.action} />}
    </Stack>
  );
}

export function Waiting({ message }: { message: string }) {
  return (
    <Stack role="status" style={styles.notice}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <Label variant="detail" tone="secondary" centered>
        {message}
      </Label>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: SPACE.xl,
  },
  action: { marginTop: SPACE.sm },
});
