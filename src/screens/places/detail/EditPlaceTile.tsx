import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Place } from '../../../api';
import { ActionTile } from '../../../components/place';
import { useSession } from '../../../contexts/SessionContext';

/** Opens the place's form. It renders nothing unless the place is on one of the user's maps. */
export function EditPlaceTile({ place }: { place: Place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  // A forwarded place has no map title: it lies in the hidden map, which has no editor.
  if (place.creator.id !== account?.id || place.mapTitle === null) return null;
  return (
    <ActionTile
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('PlaceForm', { mapId: place.mapId, placeId: place.id })}
    />
  );
}
