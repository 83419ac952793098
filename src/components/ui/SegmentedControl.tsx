import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, useTheme, type ColorName } from '../../styles';
import { playHaptic } from '../../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  tabs: { track: 'surface', label: 'text', thumb: 'primaryContainer', thumbLabel: 'primary' },
  inset: { track: 'surfaceMuted', label: 'text', thumb: 'primary', thumbLabel: 'onPrimary' },
  header: { track: 'headerControl', label: 'onHeader', thumb: 'primary', thumbLabel: 'onPrimary' },
  floating: { track: 'surface', label: 'text', thumb: 'primary', thumbLabel: 'onPrimary' },
  media: {
    track: 'mediaControl',
    label: 'onMedia',
    thumb: 'onMedia',
    thumbLabel: 'mediaBackground',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tabs` (on the background) and `inset` (on a card) fill the width; the others fit their labels. */
  variant?: keyof typeof variants;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'tabs',
  style,
}: SegmentedControlProps<Value>) {
  const { colors, shadows } = useTheme();
  const colorNames = variants[variant];
  const fillsWidth = variant === 'tabs' || variant === 'inset';
  return (
    <View
      accessibilityRole="tablist"
      style={[
        styles.track,
        { backgroundColor: colors[colorNames.track] },
        variant === 'floating' && { boxShadow: shadows.card },
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => {
              if (!isSelected) playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.target, fillsWidth && styles.stretched]}
          >
            <View
              style={[
                styles.segment,
                !fillsWidth && styles.fitted,
                isSelected && { backgroundColor: colors[colorNames.thumb] },
              ]}
            >
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                color={isSelected ? colorNames.thumbLabel : colorNames.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 4;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING, borderRadius: radii.pill },
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: TRACK_PADDING },
  stretched: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  fitted: { paddingHorizontal: 14 },
});
