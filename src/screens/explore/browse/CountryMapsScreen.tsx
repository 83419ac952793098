import { useTranslation } from 'react-i18next';

import { CardsSkeleton, QueryState, StateView } from '../../../components/feedback';
import { MAP_CARD_HEIGHT } from '../../../components/MapCard';
import { MapCardList } from '../../../components/MapCardList';
import { Flag, Screen } from '../../../components/ui';
import { useCountryMaps } from '../../../hooks/useCatalog';
import { getCountryName } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/types';

export function CountryMapsScreen({ route, navigation }: RootScreenProps<'CountryMaps'>) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const country = getCountryName(countryCode);
  const mapsQuery = useCountryMaps(countryCode);

  const emptyState = (
    <StateView
      icon="map-outline"
      title={t('browse.emptyCountry.title', { country })}
      message={t('browse.emptyCountry.message')}
      action={{ label: t('browse.emptyCountry.action'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen title={country} actions={<Flag countryCode={countryCode} width={36} />}>
      <QueryState
        query={mapsQuery}
        skeleton={<CardsSkeleton height={MAP_CARD_HEIGHT} />}
        notFound={emptyState}
      >
        {(maps) =>
          maps.length === 0 ? (
            emptyState
          ) : (
            <MapCardList query={mapsQuery} onRefresh={mapsQuery.refetch} byline="owner" />
          )
        }
      </QueryState>
    </Screen>
  );
}
