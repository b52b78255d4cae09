import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Inline, Label, useToast } from '@/components/ui';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { themedStyles, useIsWide } from '@/hooks/use-look';
import { Overlay } from './overlay';

interface EntryFrameProps {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Fills a phone's screen, and is a dialog on a wide one. Only what is above the keypad ever scrolls. */
export function EntryFrame({ title, actions, footer, children }: EntryFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const close = useGoBack();
  const toast = useToast();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  // The last entry's Undo would lie over the keypad.
  useEffect(() => toast(null), [toast]);

  return (
    <Overlay title={title} onClose={close}>
      <View
        style={[
          styles.stage,
          wide && styles.dimmed,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.sheet, wide && styles.dialog]}>
          <Inline gap="xs" style={styles.header}>
            <Label variant="heading" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </Label>
            {actions}
            <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={close} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.page },
  dimmed: { backgroundColor: palette.scrim },
  sheet: { flex: 1, width: '100%', maxWidth: SIZE.column, backgroundColor: palette.page, overflow: 'hidden' },
  dialog: {
    maxWidth: SIZE.dialog,
    maxHeight: 760,
    marginVertical: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    boxShadow: SHADOW.raised,
  },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingVertical: SPACE.xs },
  title: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, gap: SPACE.sm },
}));
