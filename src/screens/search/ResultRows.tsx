import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Creator, MapSummary, Place } from '../../api';
import { getMapFallback } from '../../components/MapCard';
import { Avatar, ListRow, Photo, Text, Touchable } from '../../components/ui';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { getCountryName, joinDetails } from '../../i18n';
import { radii, spacing } from '../../styles';

const LISTED_COUNTRY_COUNT = 3;

export function CreatorRow({ creator }: { creator: Creator }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countryNames = creator.countryCodes
    .slice(0, LISTED_COUNTRY_COUNT)
    .map((code) => getCountryName(code));
  const remainingCount = creator.countryCodes.length - countryNames.length;
  return (
    <ListRow
      leading={<Avatar user={creator} size={48} />}
      title={creator.displayName}
      subtitle={joinDetails(
        ...countryNames,
        remainingCount > 0 && t('browse.search.moreCountries', { number: remainingCount }),
      )}
      onPress={() => navigation.navigate('Creator', { userId: creator.id })}
    />
  );
}

export function MapRow({ map }: { map: MapSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <Photo
          media={map.covers[0]}
          fallback={getMapFallback(map)}
          iconSize={22}
          style={styles.mapPhoto}
        />
      }
      title={map.title}
      subtitle={joinDetails(
        map.owner.displayName,
        getCountryName(map.countryCode),
        t('common.placeCount', { count: map.placeCount }),
      )}
      onPress={() => navigation.navigate('MapDetail', { mapId: map.id })}
    />
  );
}

export function PlaceRow({ place }: { place: Place }) {
  const openPlace = useOpenPlace();
  const details = joinDetails(
    place.creator.displayName,
    place.countryCode && getCountryName(place.countryCode),
  );
  return (
    <Touchable
      accessibilityLabel={`${place.name}, ${details}`}
      accessibilityHint={place.note}
      onPress={() => openPlace(place)}
      style={styles.placeRow}
    >
      <Photo media={place.media[0]} category={place.category} style={styles.placePhoto} />
      <View style={styles.placeText}>
        <Text variant="bodyStrong" userText numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="noteSmall" userText numberOfLines={2}>
          {place.note}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mapPhoto: { width: 56, height: 56, borderRadius: radii.thumbnail },
  placeRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  placePhoto: { width: 72, height: 72, borderRadius: radii.thumbnail },
  placeText: { flex: 1, gap: 2 },
});
