import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionsMenu } from '../../../components/place/DirectionsMenu';
import { Button } from '../../../components/ui';
import type { Coordinates } from '../../../utils/geo/coordinates';

export function DirectionsButton({ destination }: { destination: Coordinates }) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <Button
        icon="navigate"
        label={t('place.directions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <DirectionsMenu
        destination={destination}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
