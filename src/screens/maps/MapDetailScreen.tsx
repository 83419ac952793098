import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../../components/DetailScreen';
import { StateView } from '../../components/feedback';
import { useMapDetail } from '../../hooks/useMapDetail';
import type { RootScreenProps } from '../../navigation/types';
import { MapDetailView } from './detail/MapDetailView';

export function MapDetailScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'MapDetail'>) {
  const { t } = useTranslation();
  const query = useMapDetail(params);
  return (
    <DetailScreen
      query={query}
      leading="back"
      notFound={
        <StateView
          icon="map-outline"
          title={t('mapDetail.unavailable.title')}
          message={t('mapDetail.unavailable.message')}
          action={{
            label: t('mapDetail.unavailable.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      }
    >
      {(map) => <MapDetailView key={map.id} map={map} shareToken={params.shareToken} />}
    </DetailScreen>
  );
}
