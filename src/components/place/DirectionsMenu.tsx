import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Coordinates } from '../../utils/geo/coordinates';
import { ActionMenu } from '../ui';

/** Universal links: each opens its app if installed, else its website. None names the origin. */
const NAVIGATION_APPS = [
  { name: 'apple', icon: 'logo-apple', urlPrefix: 'https://maps.apple.com/?daddr=' },
  {
    name: 'google',
    icon: 'logo-google',
    urlPrefix: 'https://www.google.com/maps/dir/?api=1&destination=',
  },
  { name: 'waze', icon: 'car', urlPrefix: 'https://waze.com/ul?navigate=yes&ll=' },
] as const;

interface DirectionsMenuProps {
  destination: Coordinates;
  visible: boolean;
  onClose: () => void;
}

export function DirectionsMenu({ destination, ...menuProps }: DirectionsMenuProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const position = `${destination.lat.toFixed(6)}%2C${destination.lng.toFixed(6)}`;
  const apps = NAVIGATION_APPS.filter(({ name }) => name !== 'apple' || Platform.OS === 'ios');
  return (
    <ActionMenu
      {...menuProps}
      title={t('place.directions')}
      actions={apps.map(({ name, icon, urlPrefix }) => ({
        icon,
        label: t(`place.directionsApps.${name}`),
        onPress: () => openUrl(urlPrefix + position),
      }))}
    />
  );
}
