import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../styles';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { CompactText } from './fontScale';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Puts `children` in a scroll view with the screen margin. Leave it unset for a list. */
  scroll?: boolean;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** The height that content must keep clear at the bottom: 0 above the tab bar, else the safe area. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** The `contentContainerStyle` of a screen's list. */
export function useListPadding() {
  return { padding: SCREEN_MARGIN, paddingBottom: useBottomInset() + spacing.xl };
}

/** The frame of a screen: gradient header, offline banner and keyboard avoidance. */
export function Screen({ children, scroll = false, footer, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const listPadding = useListPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      <OfflineBanner />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, listPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <CompactText>{footer}</CompactText>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
