import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import { Notice } from '../../../components/feedback';
import { useIsOnline } from '../../../contexts/ConnectivityContext';
import { getErrorMessage } from '../../../i18n';
import { createThemedStyles, SCREEN_MARGIN } from '../../../styles';

const PLACE_QUERIES = { queryKey: ['places'], type: 'active' } as const;

interface ConnectionNoticeProps {
  error: Error | null;
  hasLastResult: boolean;
}

/** Says why the map may be out of date and offers Retry. Renders nothing while all is well. */
export function ConnectionNotice({ error, hasLastResult }: ConnectionNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const isFetching = useIsFetching(PLACE_QUERIES) > 0;
  const isOffline = !useIsOnline() || hasErrorCode(error, 'network_error');
  if (!isOffline && !error) return null;

  const offlineMessage = t(hasLastResult ? 'explore.offlineWithResult' : 'explore.offline');
  return (
    <Notice
      tone={isOffline ? 'accent' : 'error'}
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={isOffline ? offlineMessage : getErrorMessage(error)}
      action={{
        label: t('common.retry'),
        loading: isFetching,
        onPress: () => void queryClient.refetchQueries(PLACE_QUERIES),
      }}
      style={styles.notice}
    />
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  notice: { marginHorizontal: SCREEN_MARGIN, boxShadow: shadows.floating },
}));
