import { Image } from 'expo-image';
import { View } from 'react-native';

import { getApiUrl } from '../../api';
import { useTheme } from '../../styles';

const FLAG_ASPECT_RATIO = 36 / 26;

/** A decorative flag from the server. Show the country's name beside it. */
export function Flag({ countryCode, width = 20 }: { countryCode: string; width?: number }) {
  const { colors } = useTheme();
  const size = { width, height: width / FLAG_ASPECT_RATIO };
  return (
    <View aria-hidden style={[size, { borderRadius: width / 9, backgroundColor: colors.skeleton }]}>
      <Image
        source={{ uri: getApiUrl(`/flags/${countryCode}`) }}
        recyclingKey={countryCode}
        contentFit="cover"
        style={size}
      />
    </View>
  );
}
