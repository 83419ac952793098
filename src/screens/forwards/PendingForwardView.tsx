import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api';
import { StateView, useErrorSnackbar } from '../../components/feedback';
import { formatResetTime } from '../../components/forwards/QuotaRow';
import { useQuotaFooter } from '../../components/forwards/useQuotaFooter';
import { Screen } from '../../components/ui';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { usePendingForwards } from '../../contexts/PendingForwardsContext';
import { useForwardQuota } from '../../hooks/useForwards';
import { getErrorMessage } from '../../i18n';
import type { PendingForward } from '../../offline/pendingForwards';
import { ForwardProgress } from './ForwardProgress';

/** A link that is being sent, waits for a connection or a credit, or was refused. */
export function PendingForwardView({ forward }: { forward: PendingForward }) {
  const { t } = useTranslation();
  const quotaFooter = useQuotaFooter();
  return (
    <Screen title={t('forwards.titles.pending')} footer={quotaFooter}>
      <PendingState forward={forward} />
    </Screen>
  );
}

function PendingState({ forward: { id, refusal } }: { forward: PendingForward }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorSnackbar();
  const isOnline = useIsOnline();
  const quota = useForwardQuota().data;
  const { isServerUnreachable, resendPendingForward, removePendingForward } = usePendingForwards();
  const isOutOfCredit = refusal?.code === 'quota_exhausted';

  // The store opens when the refusal arrives, and not when a refused link is opened again.
  const wasOutOfCredit = useRef(isOutOfCredit);
  useEffect(() => {
    if (isOutOfCredit && !wasOutOfCredit.current) navigation.navigate('Store');
    wasOutOfCredit.current = isOutOfCredit;
  }, [isOutOfCredit, navigation]);

  // A link that can never be forwarded is kept only until the user has seen why.
  const isUnusable = refusal !== undefined && !isOutOfCredit;
  useEffect(() => {
    if (!isUnusable) return;
    return navigation.addListener('beforeRemove', () => {
      removePendingForward(id).catch(() => undefined);
    });
  }, [isUnusable, navigation, removePendingForward, id]);

  const closeAction = { label: t('common.done'), onPress: () => navigation.goBack() };
  const removeAction = {
    label: t('forwards.removeLink'),
    onPress() {
      navigation.goBack();
      removePendingForward(id).catch(showError);
    },
  };

  if (isOutOfCredit && quota && quota.freeRemaining + quota.packBalance > 0) {
    return (
      <StateView
        icon="sparkles-outline"
        title={t('forwards.resume.title')}
        message={t('forwards.resume.message')}
        action={{
          label: t('forwards.findPlaces'),
          onPress: () => void resendPendingForward(id).catch(showError),
        }}
        secondaryAction={removeAction}
      />
    );
  }
  if (isOutOfCredit) {
    return (
      <StateView
        icon="hourglass-outline"
        title={t('forwards.exhausted.title')}
        message={quota && t('forwards.exhausted.message', { time: formatResetTime(quota) })}
        action={{
          label: t('forwards.exhausted.seePacks'),
          onPress: () => navigation.navigate('Store'),
        }}
        secondaryAction={removeAction}
      />
    );
  }
  if (refusal) {
    return (
      <StateView
        icon="unlink-outline"
        title={t('forwards.refusedTitle')}
        message={getErrorMessage(new ApiError({ ...refusal, message: refusal.code }))}
        action={closeAction}
      />
    );
  }
  if (!isOnline || isServerUnreachable) {
    return (
      <StateView
        icon="cloud-offline-outline"
        title={t('forwards.waiting.title')}
        message={t('forwards.waiting.message')}
        action={closeAction}
        secondaryAction={removeAction}
      />
    );
  }
  return <ForwardProgress />;
}
