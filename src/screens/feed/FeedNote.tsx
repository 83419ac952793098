import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { radii, spacing, themes } from '../../styles';

const COLLAPSED_LINE_COUNT = 3;
/** An expanded note scrolls beyond this share of the window's height. */
const MAX_HEIGHT_RATIO = 0.34;

/** The creator's note, cut to three lines until it is pressed. */
export function FeedNote({ note }: { note: string }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [fullHeight, setFullHeight] = useState(0);
  const [shownHeight, setShownHeight] = useState(0);
  const isExpandable = isExpanded || (shownHeight > 0 && fullHeight > shownHeight + 1);
  const actionLabel = t(isExpanded ? 'feed.collapseNote' : 'feed.expandNote');

  const text = (
    <Text
      variant="note"
      color="onMedia"
      userText
      numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
    >
      {note}
    </Text>
  );

  return (
    <View style={styles.container}>
      {/* An invisible copy gives the height of the whole note. */}
      <View aria-hidden style={styles.measurement}>
        <Text
          testID="note-measurement"
          variant="note"
          userText
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
        >
          {note}
        </Text>
      </View>
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={isExpanded}
        style={[{ maxHeight: height * MAX_HEIGHT_RATIO }, isExpanded && styles.panel]}
        contentContainerStyle={isExpanded && styles.panelContent}
      >
        {isExpandable ? (
          <Touchable
            accessibilityLabel={`${note} ${actionLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {text}
            <Text variant="captionStrong" color="onMedia" style={styles.action}>
              {actionLabel}
            </Text>
          </Touchable>
        ) : (
          text
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  panel: {
    marginStart: -spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: themes.dark.colors.mediaControl,
  },
  panelContent: { padding: spacing.sm, paddingEnd: 0 },
  action: { textDecorationLine: 'underline' },
  measurement: { position: 'absolute', start: 0, end: 0, opacity: 0, pointerEvents: 'none' },
});
