import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
  TAB_BAR_HEIGHT,
} from '../../styles';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { useIsLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SnackbarOptions {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

const [SnackbarContext, useSnackbar] =
  createRequiredContext<(options: SnackbarOptions) => void>('SnackbarContext');

/** Returns `showSnackbar`. A new message replaces the visible one. */
export { useSnackbar };

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const dismissSnackbar = useCallback(() => setOptions(null), []);
  const keyboardHeight = useKeyboardHeight();
  return (
    <SnackbarContext value={setOptions}>
      {children}
      {options && (
        <Snackbar options={options} keyboardHeight={keyboardHeight} onDismiss={dismissSnackbar} />
      )}
    </SnackbarContext>
  );
}

interface SnackbarProps {
  options: SnackbarOptions;
  keyboardHeight: number;
  onDismiss: () => void;
}

function Snackbar({ options, keyboardHeight, onDismiss }: SnackbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const insets = useSafeAreaInsets();
  const bottom = keyboardHeight + insets.bottom + TAB_BAR_HEIGHT + spacing.xl;
  const action = options.onUndo
    ? { label: t('common.undo'), onPress: options.onUndo }
    : options.action;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const hasAction = options.onUndo ?? options.action;
    const timer = setTimeout(onDismiss, hasAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [options, onDismiss]);

  return (
    <View style={[styles.container, { bottom }]} testID="snackbar">
      <Animated.View
        role="status"
        entering={FadeInDown.duration(180)}
        style={[styles.snackbar, !isStacked && styles.row]}
      >
        <Text
          variant="label"
          color="onInverseSurface"
          style={[styles.message, !isStacked && styles.fill]}
        >
          {options.message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            style={[styles.action, isStacked && styles.stackedAction]}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="label" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
  },
  snackbar: {
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  message: { padding: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  stackedAction: { alignSelf: 'flex-end', marginBottom: spacing.sm },
}));
