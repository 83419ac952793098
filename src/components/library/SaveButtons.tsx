import { useTranslation } from 'react-i18next';

import type { MapDetail, Place } from '../../api';
import { useSession } from '../../contexts/SessionContext';
import { useSaveMap, useSavePlace } from '../../hooks/useLibraryActions';
import { Button, IconButton } from '../ui';

export function SaveMapButton({ map, shareToken }: { map: MapDetail; shareToken?: string }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { isActive, toggle } = useSaveMap(map, shareToken);
  // The owner's map is in My Maps and is kept offline anyway.
  if (map.ownerId === account?.id && !isActive) return null;
  return (
    <Button
      compact
      variant={isActive ? 'tonal' : 'primary'}
      icon={isActive ? 'bookmark' : 'bookmark-outline'}
      label={t(isActive ? 'library.saved' : 'library.save')}
      accessibilityLabel={t(isActive ? 'library.unsaveMapLabel' : 'library.saveMapLabel')}
      onPress={toggle}
    />
  );
}

interface SavePlaceButtonProps {
  place: Place;
  shareToken?: string;
  variant: 'media' | 'plain';
}

export function SavePlaceButton({ place, shareToken, variant }: SavePlaceButtonProps) {
  const { t } = useTranslation();
  const { isActive, toggle } = useSavePlace(place, shareToken);
  const labelKey = isActive ? 'library.unsavePlaceLabel' : 'library.savePlaceLabel';
  return (
    <IconButton
      variant={variant}
      icon={isActive ? 'bookmark' : 'bookmark-outline'}
      accessibilityLabel={t(labelKey, { name: place.name })}
      onPress={toggle}
    />
  );
}
