import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useLocale } from '../../i18n';
import { useTheme } from '../../styles';

/** The turquoise-to-sand gradient, running in the reading direction. */
export function BrandGradient(viewProps: ViewProps) {
  const { headerGradient } = useTheme();
  const { isRtl } = useLocale();
  return (
    <LinearGradient
      {...viewProps}
      colors={headerGradient}
      start={{ x: isRtl ? 1 : 0, y: 0.5 }}
      end={{ x: isRtl ? 0 : 1, y: 0.5 }}
    />
  );
}
