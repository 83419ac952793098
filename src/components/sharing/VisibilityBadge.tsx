import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Visibility } from '../../api/maps';
import { Badge } from '../ui';

export const visibilityStyles = {
  private: { icon: 'lock-closed', tone: 'neutral' },
  shared: { icon: 'link', tone: 'primary' },
  public: { icon: 'earth', tone: 'success' },
} as const;

interface VisibilityBadgeProps {
  visibility: Visibility;
  style?: StyleProp<ViewStyle>;
}

export function VisibilityBadge({ visibility, style }: VisibilityBadgeProps) {
  const { t } = useTranslation();
  const label = t(`sharing.visibility.${visibility}.name`);
  return <Badge {...visibilityStyles[visibility]} label={label} style={style} />;
}
