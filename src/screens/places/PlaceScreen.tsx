import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../components/DetailScreen';
import { Skeleton, SkeletonGroup, StateView } from '../../components/feedback';
import { usePlace } from '../../hooks/usePlace';
import type { RootScreenProps } from '../../navigation/types';
import { radii } from '../../styles';
import { PlaceView } from './detail/PlaceView';

export function PlaceScreen({ navigation, route: { params } }: RootScreenProps<'Place'>) {
  const { t } = useTranslation();
  const query = usePlace(params.placeId, params.shareToken);
  return (
    <DetailScreen
      query={query}
      leading="close"
      skeleton={
        <SkeletonGroup>
          <Skeleton height={140} radius={radii.card} />
          <Skeleton height={60} radius={radii.button} />
          <Skeleton width="70%" />
          <Skeleton width="45%" />
        </SkeletonGroup>
      }
      notFound={
        <StateView
          icon="location-outline"
          title={t('place.unavailable.title')}
          message={t('place.unavailable.message')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      }
    >
      {(place) => <PlaceView key={place.id} place={place} shareToken={params.shareToken} />}
    </DetailScreen>
  );
}
