import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '../../components/ui';
import { radii, useTheme } from '../../styles';
import { AssistantMark } from './AssistantMark';

/** Opens the assistant. It is as tall as the search field beside it. */
export function AssistantButton({ floating = false }: { floating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shadows } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t('assistant.open')}
      onPress={() => navigation.navigate('Assistant')}
      style={{ borderRadius: radii.pill, boxShadow: floating ? shadows.floating : shadows.card }}
    >
      <AssistantMark size={48} />
    </Touchable>
  );
}
