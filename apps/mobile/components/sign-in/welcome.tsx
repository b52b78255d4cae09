import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Mark } from '@/components/shell/brand';
import { Label, Stack } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/theme';

/** The frame of Sign-in and Setup: the mark, a greeting and one narrow column. */
export function Welcome({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Stack style={styles.greeting}>
            <Mark size={64} />
            <Label variant="title" role="heading" centered>
              {title}
            </Label>
            <Label tone="secondary" centered>
              {message}
            </Label>
          </Stack>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    gap: SPACE.lg,
  },
  greeting: { alignItems: 'center', marginBottom: SPACE.md },
});
