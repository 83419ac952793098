import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getCountryName } from '../i18n';
import { spacing } from '../styles';
import { Chip, Flag } from './ui';

/** Wrapping chips, each of which opens a country's maps. */
export function CountryChips({ countryCodes }: { countryCodes: string[] }) {
  const navigation = useNavigation();
  return (
    <View style={styles.chips}>
      {countryCodes.map((countryCode) => (
        <Chip
          key={countryCode}
          label={getCountryName(countryCode)}
          leading={<Flag countryCode={countryCode} />}
          onPress={() => navigation.navigate('CountryMaps', { countryCode })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
