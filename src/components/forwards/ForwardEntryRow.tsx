import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatDate, joinDetails } from '../../i18n';
import { createThemedStyles, spacing } from '../../styles';
import { Icon, Text, Touchable } from '../ui';
import type { ForwardEntry } from './forwardEntries';

/** Opens the entry in Forward Review. It fills the width that its row leaves. */
export function ForwardEntryRow({
  entry,
  showsDate = false,
}: {
  entry: ForwardEntry;
  showsDate?: boolean;
}) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={`${entry.title}, ${entry.status}`}
      onPress={() => navigation.navigate('ForwardReview', entry.params)}
      style={styles.row}
    >
      <View style={styles.iconTile}>
        <Icon name={entry.icon} size={20} color="primary" />
      </View>
      <View style={styles.text}>
        <Text variant="label" userText numberOfLines={1}>
          {entry.title}
        </Text>
        <Text variant="caption" color={entry.statusColor}>
          {joinDetails(entry.status, showsDate && formatDate(entry.createdAt))}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingStart: spacing.md,
  },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
