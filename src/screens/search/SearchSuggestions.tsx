import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CountryChips } from '../../components/CountryChips';
import { Text, useListPadding } from '../../components/ui';
import { useCountries } from '../../hooks/useCatalog';
import { spacing } from '../../styles';
import { sortCountries } from '../../utils/countries';

const SUGGESTION_COUNT = 12;

/** Shown before the user types. The countries are optional, so their failure shows nothing. */
export function SearchSuggestions() {
  const { t } = useTranslation();
  const { data: countries = [] } = useCountries();
  const countryCodes = sortCountries(countries.filter(({ mapCount }) => mapCount > 0))
    .slice(0, SUGGESTION_COUNT)
    .map(({ code }) => code);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListPadding(), styles.content]}
    >
      <Text accessibilityRole="header" variant="heading">
        {t('browse.search.introTitle')}
      </Text>
      <Text color="textSecondary">{t('browse.search.introMessage')}</Text>
      {countryCodes.length > 0 && (
        <Text
          accessibilityRole="header"
          variant="label"
          color="textSecondary"
          style={styles.heading}
        >
          {t('browse.search.destinations')}
        </Text>
      )}
      <CountryChips countryCodes={countryCodes} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.xl },
  heading: { marginTop: spacing.xl },
});
