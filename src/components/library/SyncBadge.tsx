import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SyncState } from '../../offline/types';
import { Badge, Icon } from '../ui';

const appearances = {
  local: { icon: 'phone-portrait-outline', tone: 'neutral', color: 'textSecondary' },
  pending: { icon: 'time-outline', tone: 'accent', color: 'accent' },
  synced: { icon: 'cloud-done', tone: 'success', color: 'success' },
  failed: { icon: 'alert-circle', tone: 'error', color: 'error' },
} as const;

interface SyncBadgeProps {
  syncState: SyncState;
  /** Defaults to true for `synced`, which needs no attention. */
  isIconOnly?: boolean;
  iconSize?: number;
}

export function SyncBadge({
  syncState,
  isIconOnly = syncState === 'synced',
  iconSize = 20,
}: SyncBadgeProps) {
  const { t } = useTranslation();
  const { icon, tone, color } = appearances[syncState];
  const label = t(`library.syncStates.${syncState}`);
  return (
    <View accessible role="img" accessibilityLabel={label}>
      {isIconOnly ? (
        <Icon name={icon} size={iconSize} color={color} />
      ) : (
        <Badge label={label} icon={icon} tone={tone} />
      )}
    </View>
  );
}
