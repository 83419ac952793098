import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus, type MapDetail } from '../../api';
import { QueryState, StateView } from '../../components/feedback';
import { Screen } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useMapDetail } from '../../hooks/useMapDetail';
import type { RootScreenProps } from '../../navigation/types';
import { SignedOutState } from './SignedOutState';

interface OwnMapGateProps {
  title: string;
  mapId: string;
  children: (map: MapDetail) => ReactNode;
}

/** Renders `children` for the map's signed-in owner, and every other state in a screen of its own. */
export function OwnMapGate({ title, mapId, children }: OwnMapGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'MapEditor'>['navigation']>();
  const { user } = useSession();
  const query = useMapDetail({ mapId });
  const map = hasErrorStatus(query.error, 404) ? undefined : query.data;
  if (user && map?.ownerId === user.id) return children(map);

  const unavailableState = (
    <StateView
      icon="map-outline"
      title={t('mapDetail.unavailable.title')}
      message={t('editor.unavailable')}
      action={{
        label: t('common.tabs.myMaps'),
        onPress: () => navigation.popTo('Tabs', { screen: 'MyMaps' }),
      }}
    />
  );
  return (
    <Screen title={title}>
      {user ? (
        <QueryState query={query} notFound={unavailableState}>
          {() => unavailableState}
        </QueryState>
      ) : (
        <SignedOutState />
      )}
    </Screen>
  );
}
