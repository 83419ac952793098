import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardsSkeleton,
  loadNextPage,
  Notice,
  PageFooter,
  QueryState,
  StateView,
} from '../../components/feedback';
import { MAP_CARD_HEIGHT } from '../../components/MapCard';
import { IconButton, Screen, useListPadding } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { useFileImport } from '../../hooks/useFileImport';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSignInAction } from '../../hooks/useSignInAction';
import { getErrorMessage } from '../../i18n';
import { SCREEN_MARGIN } from '../../styles';
import { OwnMapCard } from './OwnMapCard';
import { useOwnMapList } from './useOwnMapList';

export function MyMapsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const { status } = useSession();
  const { query, maps } = useOwnMapList();
  const fileImport = useFileImport();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const listPadding = useListPadding();
  const hasMaps = status !== 'guest' && maps !== undefined && maps.length > 0;

  const signInAction = useSignInAction();
  const newMap = {
    label: t('myMaps.newMap'),
    icon: 'add',
    onPress: () => requireAccount(() => navigation.navigate('MapForm')),
  } as const;

  function renderContent() {
    if (hasMaps) {
      return (
        <FlashList
          {...(status === 'signedIn' && pullToRefresh)}
          data={maps}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={listPadding}
          ListFooterComponent={<PageFooter query={query} />}
          onEndReached={() => loadNextPage(query)}
          renderItem={({ item }) => <OwnMapCard map={item} />}
        />
      );
    }
    if (status !== 'signedIn') {
      return (
        <StateView
          icon="map-outline"
          title={t('myMaps.signedOut.title')}
          message={t('myMaps.signedOut.message')}
          action={newMap}
          secondaryAction={signInAction}
        />
      );
    }
    return (
      <QueryState query={query} skeleton={<CardsSkeleton height={MAP_CARD_HEIGHT} />}>
        {() => (
          <StateView
            icon="map-outline"
            title={t('myMaps.empty.title')}
            message={t('myMaps.empty.message')}
            action={newMap}
            secondaryAction={{
              label: t('myMaps.import'),
              loading: fileImport.isImporting,
              onPress: fileImport.importFile,
            }}
          />
        )}
      </QueryState>
    );
  }

  return (
    <Screen
      title={t('common.tabs.myMaps')}
      leading="none"
      actions={
        hasMaps && (
          <>
            <IconButton
              icon={fileImport.isImporting ? 'hourglass-outline' : 'document-attach-outline'}
              variant="header"
              accessibilityLabel={t('myMaps.import')}
              disabled={fileImport.isImporting}
              onPress={fileImport.importFile}
            />
            <IconButton
              icon="add"
              variant="primary"
              iconSize={26}
              accessibilityLabel={newMap.label}
              onPress={newMap.onPress}
            />
          </>
        )
      }
    >
      {status === 'expired' && hasMaps && (
        <Notice
          tone="accent"
          icon="key"
          message={t('account.signIn.expired')}
          action={signInAction}
          style={styles.notice}
        />
      )}
      {fileImport.error && (
        <Notice
          tone="error"
          message={getErrorMessage(fileImport.error)}
          action={{ label: t('common.close'), onPress: fileImport.clearError }}
          style={styles.notice}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: SCREEN_MARGIN, marginBottom: 0 } });
