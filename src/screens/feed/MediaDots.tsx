import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../styles';

/** The position among a place's photos and videos. Renders nothing for a single one. */
export function MediaDots({ index, count }: { index: number; count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count < 2) return null;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('feed.mediaPosition', { number: index + 1, total: count })}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.selected]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 5, pointerEvents: 'none' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    opacity: 0.55,
    backgroundColor: colors.onMedia,
  },
  selected: { width: 18, opacity: 1 },
}));
