import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /**
   * `content` scrolls `children` and fits their height. `list` is tall and expects `children` to
   * scroll themselves with BottomSheetFlatList.
   */
  layout?: 'content' | 'list';
  /** Set to false for rows that bring their own horizontal padding. */
  padded?: boolean;
}

const LIST_SNAP_POINTS = ['88%'];

/** A modal bottom sheet. It covers its own screen only, so a screen pushed from it lies on top. */
export function Sheet({ visible, ...contentProps }: SheetProps) {
  // An open keyboard would cover the sheet. This runs before the sheet's own fields mount.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;
  return (
    <Overlay>
      <SheetContent {...contentProps} />
    </Overlay>
  );
}

// The library's own parts are announced as sliders, with English labels. These are decorative.

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function SheetContent({
  onClose,
  title,
  children,
  layout = 'content',
  padded = true,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  const titleRow = (
    <View style={styles.titleRow}>
      <Text
        accessibilityRole="header"
        variant="heading"
        userText
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      behavior="padding"
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.fill}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={layout === 'content'}
          snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.sm}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          {layout === 'list' ? (
            <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
              {titleRow}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
            >
              {titleRow}
              <View style={padded && styles.padded}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: { pointerEvents: 'none', borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.sm,
  },
  padded: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN },
}));
