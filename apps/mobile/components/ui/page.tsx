import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isSection, isTab } from '@/constants/destinations';
import { SIZE, SPACE } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { themedStyles, useIsWide, usePalette } from '@/hooks/use-look';
import { IconButton } from './buttons';
import { Label } from './label';
import { Inline } from './layout';

interface PageProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view above the keyboard: a form's Save. */
  footer?: ReactNode;
  /** Makes room for `Columns`. */
  broad?: boolean;
  /** For a child that scrolls by itself, such as a long list. It brings its own gutters. */
  fixed?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's frame: safe areas, header, Back, the browser tab's title, scrolling and the keyboard. */
export function Page({ title, actions, footer, broad, fixed, onRefresh, children }: PageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { name } = useRoute();
  const goBack = useGoBack();
  const wide = useIsWide();
  const [refreshing, setRefreshing] = useState(false);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const topLevel = isTab(name) || (wide && isSection(name));
  const column = [styles.column, broad && styles.broad];
  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const safeArea = {
    paddingTop: insets.top + (wide ? SPACE.lg : SPACE.xs),
    paddingBottom: isTab(name) && !wide ? 0 : insets.bottom,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Inline gap="xs" style={[column, styles.header]}>
          {!topLevel && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} style={styles.back} />
          )}
          <Label
            variant={topLevel ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </Label>
          {actions}
        </Inline>
        {fixed ? (
          <View style={[column, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={wide && !!footer && styles.hugging}
            contentContainerStyle={[column, styles.content]}
            refreshControl={
              onRefresh && Platform.OS !== 'web' ? (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={refresh}
                  tintColor={accent}
                  colors={[accent]}
                />
              ) : undefined
            }
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  // In a tall window, Save follows its form instead of waiting at the bottom.
  hugging: { flexGrow: 0 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  broad: { maxWidth: SIZE.columns },
  header: { minHeight: 60, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  back: { marginLeft: -SPACE.md },
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.xl, gap: SPACE.lg },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md, gap: SPACE.sm },
}));
