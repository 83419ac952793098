import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../../api';
import { Avatar, Icon, Text, Touchable } from '../../../components/ui';
import type { RootStackParamList } from '../../../navigation/types';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles';

/** Names the person whose map a copied place came from, and opens the source if it is public. */
export function PlaceCredit({ place: { credit } }: { place: Place }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  if (!credit) return null;

  const { creator, placeId } = credit;
  const label = t('place.credit', { name: creator.displayName });
  const content = (
    <>
      <Avatar user={creator} size={24} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (placeId === null) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.push('Place', { placeId })}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  label: { flex: 1 },
});
