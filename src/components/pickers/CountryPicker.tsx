import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countryCodes, getCountryName } from '../../i18n';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../styles';
import { matchesCountry, sortCountries } from '../../utils/countries';
import { Flag, Icon, ListRow, SearchField, Sheet, Text } from '../ui';

interface CountryPickerProps {
  visible: boolean;
  selectedCode?: string;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

/** A sheet of every country, searchable by its English or Hebrew name. */
export function CountryPicker({ visible, onClose, ...listProps }: CountryPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} layout="list" title={t('pickers.country.title')} onClose={onClose}>
      <CountryList {...listProps} />
    </Sheet>
  );
}

function CountryList({
  selectedCode,
  onSelect,
}: Pick<CountryPickerProps, 'selectedCode' | 'onSelect'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const sortedCodes = useMemo(
    () =>
      sortCountries(countryCodes.map((code) => ({ code, mapCount: 0 }))).map(({ code }) => code),
    [],
  );
  return (
    <>
      <SearchField
        placeholder={t('pickers.country.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={sortedCodes.filter((code) => matchesCountry(code, query))}
        keyExtractor={(code: string) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        renderItem={({ item: code }: { item: string }) => (
          <ListRow
            leading={<Flag countryCode={code} width={32} />}
            title={getCountryName(code)}
            trailing={code === selectedCode ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t('pickers.country.noResults')}
          </Text>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    boxShadow: 'none',
  },
  empty: { padding: spacing.xl },
}));
