import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus, isNetworkError } from '../../api';
import { ErrorState, StateView } from '../../components/feedback';
import { useQuotaFooter } from '../../components/forwards/useQuotaFooter';
import { Screen } from '../../components/ui';
import { usePendingForwards } from '../../contexts/PendingForwardsContext';
import { useSession } from '../../contexts/SessionContext';
import { useForwardJob } from '../../hooks/useForwards';
import { useSignInAction } from '../../hooks/useSignInAction';
import type { RootScreenProps } from '../../navigation/types';
import { ForwardProgress } from './ForwardProgress';
import { NoPlacesView } from './NoPlacesView';
import { PendingForwardView } from './PendingForwardView';
import { ReviewView } from './ReviewView';

/** Follows one forward from the waiting link to its places. */
export function ForwardReviewScreen({ route: { params } }: RootScreenProps<'ForwardReview'>) {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const { status } = useSession();
  const { pendingForwards, jobIdByPendingId } = usePendingForwards();
  const pendingId = 'pendingId' in params ? params.pendingId : '';
  const jobId = 'jobId' in params ? params.jobId : jobIdByPendingId[pendingId];
  const pendingForward = pendingForwards.find((forward) => forward.id === pendingId);

  if (status !== 'signedIn') {
    return (
      <Screen title={t('forwards.titles.pending')}>
        <StateView
          icon="person-circle-outline"
          title={t('forwards.signIn.title')}
          message={t('forwards.signIn.message')}
          action={signInAction}
        />
      </Screen>
    );
  }
  if (jobId !== undefined) return <JobView key={jobId} jobId={jobId} />;
  if (pendingForward) return <PendingForwardView key={pendingId} forward={pendingForward} />;
  return <RemovedView />;
}

function JobView({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const quotaFooter = useQuotaFooter();
  const { data: job, error, isFetching, refetch } = useForwardJob(jobId);

  if (hasErrorStatus(error, 404)) return <RemovedView />;
  if (job?.status === 'ready' && job.candidateCount + job.unresolvedCount > 0)
    return <ReviewView job={job} />;
  if (job?.status === 'ready' || job?.status === 'failed') return <NoPlacesView job={job} />;

  const isErrorShown = error !== null && (job ? !isNetworkError(error) : !isFetching);
  return (
    <Screen title={t(`forwards.titles.${job?.sourceType ?? 'pending'}`)} footer={quotaFooter}>
      {isErrorShown ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <ForwardProgress job={job} />
      )}
    </Screen>
  );
}

function RemovedView() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ForwardReview'>['navigation']>();
  return (
    <Screen title={t('forwards.titles.pending')}>
      <StateView
        icon="link"
        title={t('forwards.removed.title')}
        message={t('forwards.removed.message')}
        action={{
          label: t('forwards.paste.label'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Saved' }),
        }}
      />
    </Screen>
  );
}
