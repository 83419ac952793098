import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api';
import type { ForwardJob } from '../../api/forwards';
import { StateView, useSnackbar } from '../../components/feedback';
import { useQuotaFooter } from '../../components/forwards/useQuotaFooter';
import { Screen } from '../../components/ui';
import { useForwardText } from '../../hooks/useForwardText';
import { getErrorMessage, i18n } from '../../i18n';
import { CaptionForm } from './CaptionForm';

function describeOutcome({ status, sourceType, errorCode, report }: ForwardJob) {
  const kind = sourceType === 'social_post' ? 'post' : 'link';
  if (errorCode === 'unreadable' || (status === 'ready' && report.missingCount > 0)) {
    return {
      icon: 'lock-closed-outline',
      title: i18n.t('forwards.unreadable.title'),
      message: i18n.t(`forwards.unreadable.${kind}`),
    } as const;
  }
  if (errorCode === null) {
    return {
      icon: 'search-outline',
      title: i18n.t('forwards.empty.title'),
      message: i18n.t(`forwards.empty.${kind}`),
    } as const;
  }
  const error = new ApiError({ code: errorCode, message: errorCode, status: 500 });
  return {
    icon: 'alert-circle-outline',
    title: i18n.t('forwards.failedTitle'),
    message: getErrorMessage(error),
  } as const;
}

/** A job that failed or found nothing. For a post, the user can supply the caption instead. */
export function NoPlacesView({ job }: { job: ForwardJob }) {
  const { t } = useTranslation();
  const quotaFooter = useQuotaFooter();
  const forwardText = useForwardText();
  const showSnackbar = useSnackbar();
  const [isCaptionFormOpen, setIsCaptionFormOpen] = useState(false);
  const { sourceUrl } = job;

  if (isCaptionFormOpen && sourceUrl !== null)
    return <CaptionForm job={job} sourceUrl={sourceUrl} />;

  async function retryForward(url: string) {
    const message = await forwardText(url);
    if (message !== null) showSnackbar({ message });
  }

  const captionAction = job.sourceType === 'social_post' && {
    label: t('forwards.caption.title'),
    icon: 'clipboard-outline' as const,
    onPress: () => setIsCaptionFormOpen(true),
  };
  const retryAction = sourceUrl !== null &&
    job.status === 'failed' && {
      label: t('common.retry'),
      onPress: () => void retryForward(sourceUrl),
    };
  const [action, secondaryAction] = [captionAction, retryAction].filter(
    (candidate) => candidate !== false,
  );

  return (
    <Screen title={t(`forwards.titles.${job.sourceType}`)} footer={quotaFooter}>
      <StateView {...describeOutcome(job)} action={action} secondaryAction={secondaryAction} />
    </Screen>
  );
}
