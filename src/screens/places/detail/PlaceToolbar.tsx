import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../../api';
import { SavePlaceButton } from '../../../components/library';
import { PlaceSafetyButton } from '../../../components/social';
import { BackButton, Text } from '../../../components/ui';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  spacing,
} from '../../../styles';

/** Excludes the top safe area. */
export const PLACE_TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

interface PlaceToolbarProps {
  place: Place;
  shareToken: string | undefined;
  isOnMedia: boolean;
}

/** Buttons that float on the media. Once that has scrolled away, an opaque bar with the name. */
export function PlaceToolbar({ place, shareToken, isOnMedia }: PlaceToolbarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const variant = isOnMedia ? 'media' : 'plain';
  return (
    <View
      style={[
        styles.toolbar,
        isOnMedia ? styles.floating : styles.opaque,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <BackButton kind="close" variant={variant} />
      <View aria-hidden style={styles.title}>
        {!isOnMedia && (
          <Text
            variant="bodyStrong"
            userText
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {place.name}
          </Text>
        )}
      </View>
      <SavePlaceButton variant={variant} place={place} shareToken={shareToken} />
      <PlaceSafetyButton
        variant={variant}
        place={place}
        shareToken={shareToken}
        onBlocked={navigation.goBack}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.sm,
  },
  floating: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.surface, boxShadow: shadows.card },
  title: { flex: 1, pointerEvents: 'none' },
}));
