import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/feedback';
import { Screen, SearchField } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SCREEN_MARGIN } from '../../styles';
import { countCharacters } from '../../utils/text';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const limit = textLimits.searchQuery;

  function renderContent() {
    if (query === '') return <SearchSuggestions />;
    if (countCharacters(query) > limit) {
      return (
        <Notice
          tone="error"
          message={t('browse.search.tooLong', { limit })}
          style={styles.notice}
        />
      );
    }
    return <SearchResults query={query} />;
  }

  return (
    <Screen
      headerContent={
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={t('common.searchPlaceholder')}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: SCREEN_MARGIN } });
