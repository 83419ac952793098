import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'plain' | 'header' | 'floating' | 'media';
}

export function BackButton({ kind = 'back', variant = 'header' }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      variant={variant}
      accessibilityLabel={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
}
