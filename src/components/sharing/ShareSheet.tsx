import { useTranslation } from 'react-i18next';

import type { MapDetail } from '../../api';
import { getMapLink } from '../../api/maps';
import { ErrorNotice } from '../feedback';
import { Button, Sheet, Text } from '../ui';
import { LinkPanel } from './LinkPanel';
import { useVisibilityChange } from './useVisibilityChange';
import { VisibilitySelector } from './VisibilitySelector';

interface ShareSheetProps {
  map: MapDetail;
  visible: boolean;
  onClose: () => void;
}

/** The owner's controls over a map's link and who can see the map. */
export function ShareSheet({ map, visible, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const { changeVisibility, pendingVisibility, error } = useVisibilityChange(map);
  const url = getMapLink(map);
  const isBusy = pendingVisibility !== null;

  return (
    <Sheet visible={visible} title={t('sharing.title')} onClose={onClose}>
      <ErrorNotice error={error} />
      {url ? (
        <LinkPanel key={url} title={map.title} url={url} />
      ) : (
        <>
          <Text color="textSecondary">{t('sharing.intro')}</Text>
          <Button
            icon="link"
            label={t('sharing.createLink')}
            loading={isBusy}
            onPress={() => changeVisibility('shared')}
          />
        </>
      )}
      <VisibilitySelector
        value={map.visibility}
        pendingValue={pendingVisibility}
        onChange={changeVisibility}
      />
      {map.visibility === 'shared' && (
        <Button
          compact
          variant="danger"
          label={t('sharing.revoke.action')}
          disabled={isBusy}
          onPress={() => changeVisibility('private')}
        />
      )}
      {map.visibility === 'public' && (
        <Button
          compact
          variant="danger"
          label={t('sharing.unpublish.action')}
          disabled={isBusy}
          onPress={() => changeVisibility(map.shareToken ? 'shared' : 'private')}
        />
      )}
    </Sheet>
  );
}
