import { useTranslation } from 'react-i18next';

import type { MapDetail } from '../../api';
import { getPublicMapLink } from '../../api/maps';
import { useSession } from '../../contexts/SessionContext';
import { useServices } from '../../services/ServicesContext';
import { useErrorSnackbar } from '../feedback';
import { IconButton } from '../ui';

/** Lets a reader pass on a public map. A secret link is for its owner to hand out. */
export function SharePublicMapButton({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { shareLink } = useServices();
  const showError = useErrorSnackbar();
  if (map.visibility !== 'public' || map.ownerId === account?.id) return null;

  return (
    <IconButton
      icon="share-outline"
      variant="floating"
      accessibilityLabel={t('sharing.title')}
      onPress={() =>
        shareLink({ title: map.title, url: getPublicMapLink(map.id) }).catch(showError)
      }
    />
  );
}
