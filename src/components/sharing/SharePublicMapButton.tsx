import { useTranslation } from 'react-i18next';

import type { MapDetail } from '../../api';
import { getMapLink } from '../../api/maps';
import { useSession } from '../../contexts/SessionContext';
import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../feedback';
import { IconButton } from '../ui';

/** Lets a reader pass on a public map. A secret link is for its owner to hand out. */
export function SharePublicMapButton({ map }: { map: MapDetail }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { shareLink } = useServices();
  const showSnackbar = useSnackbar();
  const url = map.visibility === 'public' ? getMapLink(map) : null;
  if (url === null || map.ownerId === account?.id) return null;

  return (
    <IconButton
      icon="share-outline"
      variant="floating"
      accessibilityLabel={t('sharing.title')}
      onPress={() =>
        shareLink({ title: map.title, url }).catch((error: unknown) =>
          showSnackbar({ message: getErrorMessage(error) }),
        )
      }
    />
  );
}
