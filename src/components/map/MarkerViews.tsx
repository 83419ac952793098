import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, getCategoryStyle, radii, type Theme } from '../../styles';
import { MARKER_SHADOW } from '../../styles/mapColors';
import type { MapPin } from './types';

/** The side of a marker's view: its touch target, with room for the halo or shadow. */
export const MARKER_SIZE = 58;

/** What the user's library says about a place. */
export type PinMark = 'saved' | 'visited';

interface PinViewProps {
  pin: Pick<MapPin, 'category' | 'number'>;
  mark?: PinMark;
  isSelected: boolean;
  theme: Theme;
}

export const PinView = memo(function PinView({
  pin,
  mark,
  isSelected,
  theme: { colors },
}: PinViewProps) {
  const { icon, color } = getCategoryStyle(pin.category);
  const size = isSelected ? 48 : 34;
  const markOffset = (MARKER_SIZE - size) / 2 - 4;
  const circleStyle = { backgroundColor: color, borderColor: colors.onMedia };
  return (
    <View style={styles.frame}>
      <View style={[styles.circle, circleStyle, { width: size, height: size }]}>
        {pin.number === undefined ? (
          <Ionicons name={icon} size={size / 2.1} color={colors.onMedia} allowFontScaling={false} />
        ) : (
          <MarkerLabel text={String(pin.number)} circleSize={size} color={colors.onMedia} />
        )}
      </View>
      {mark && (
        <View
          style={[
            styles.mark,
            { top: markOffset, end: markOffset, backgroundColor: colors.surface },
          ]}
        >
          <Ionicons
            name={mark === 'visited' ? 'checkmark-circle' : 'bookmark'}
            size={mark === 'visited' ? 17 : 11}
            color={mark === 'visited' ? colors.success : colors.primary}
            allowFontScaling={false}
          />
        </View>
      )}
    </View>
  );
});

interface BubbleViewProps {
  count: number;
  /** The colour of the selected place, when the bubble contains it. */
  highlightColor: string | undefined;
  /** Sets a count apart from numbered pins. */
  isOutlined: boolean;
  theme: Theme;
}

/** Abbreviates a count to at most 4 characters: 9999, 12K, 3M. */
function formatCount(count: number): string {
  if (count < 10_000) return String(count);
  return count < 1_000_000 ? `${Math.floor(count / 1e3)}K` : `${Math.floor(count / 1e6)}M`;
}

export const BubbleView = memo(function BubbleView({
  count,
  highlightColor,
  isOutlined,
  theme,
}: BubbleViewProps) {
  const { colors } = theme;
  const size = count < 10 ? 40 : count < 100 ? 44 : 48;
  const haloSize = size + 10;
  const accentColor = highlightColor ?? colors.primary;
  const circleStyle = isOutlined
    ? { backgroundColor: colors.surface, borderColor: accentColor }
    : { backgroundColor: accentColor, borderColor: colors.onMedia };
  const filledLabelColor = highlightColor ? colors.onMedia : colors.onPrimary;
  return (
    <View style={styles.frame}>
      <View
        style={[styles.halo, { width: haloSize, height: haloSize, backgroundColor: accentColor }]}
      />
      <View style={[styles.circle, circleStyle, { width: size, height: size }]}>
        <MarkerLabel
          text={formatCount(count)}
          circleSize={size}
          color={isOutlined ? colors.text : filledLabelColor}
        />
      </View>
    </View>
  );
});

function MarkerLabel(props: { text: string; circleSize: number; color: string }) {
  const fontSize = props.circleSize * (props.text.length > 2 ? 0.3 : 0.4);
  return (
    <Text allowFontScaling={false} style={[styles.label, { fontSize, color: props.color }]}>
      {props.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: radii.pill, opacity: 0.25 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    boxShadow: MARKER_SHADOW,
  },
  mark: {
    position: 'absolute',
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: MARKER_SHADOW,
  },
  label: { fontFamily: fontFamilies.semiBold },
});
