import type { ForwardSummary } from '../../api/forwards';
import { i18n } from '../../i18n';
import type { RootStackParamList } from '../../navigation/types';
import type { PendingForward } from '../../offline/pendingForwards';
import type { ColorName, IconName } from '../../styles';
import { formatLink } from '../../utils/links';

/** A job or a waiting link, as lists show it. */
export interface ForwardEntry {
  id: string;
  icon: IconName;
  title: string;
  status: string;
  statusColor: ColorName;
  createdAt: string;
  params: RootStackParamList['ForwardReview'];
}

const POST_ICONS: Record<string, IconName> = {
  instagram: 'logo-instagram',
  tiktok: 'logo-tiktok',
  youtube: 'logo-youtube',
};

const SOURCE_ICONS: Record<ForwardSummary['sourceType'], IconName> = {
  social_post: 'play-circle-outline',
  map_place: 'location-outline',
  map_list: 'list-outline',
  custom_map: 'map-outline',
  file: 'document-outline',
};

export function getSourceIcon({ service, sourceType }: ForwardSummary): IconName {
  return POST_ICONS[service ?? ''] ?? SOURCE_ICONS[sourceType];
}

export function getSourceTitle({ title, sourceUrl }: ForwardSummary): string {
  return title ?? (sourceUrl === null ? i18n.t('forwards.untitledFile') : formatLink(sourceUrl));
}

function describeStatus(job: ForwardSummary): [string, ColorName] {
  const { status, savedCount, candidateCount, unresolvedCount } = job;
  if (status === 'failed') return [i18n.t('forwards.status.failed'), 'error'];
  if (status !== 'ready') return [i18n.t(`forwards.progress.${status}`), 'textSecondary'];
  if (savedCount > 0) return [i18n.t('forwards.status.saved', { count: savedCount }), 'success'];
  const count = candidateCount + unresolvedCount;
  if (count === 0) return [i18n.t('forwards.empty.title'), 'textSecondary'];
  return [i18n.t('forwards.status.toReview', { count }), 'primary'];
}

function describeJob(job: ForwardSummary): ForwardEntry {
  const [status, statusColor] = describeStatus(job);
  const { id, createdAt } = job;
  return {
    id,
    icon: getSourceIcon(job),
    title: getSourceTitle(job),
    status,
    statusColor,
    createdAt,
    params: { jobId: id },
  };
}

function describePendingForward({ id, text, createdAt, refusal }: PendingForward): ForwardEntry {
  const isWaiting = !refusal || refusal.code === 'quota_exhausted';
  return {
    id,
    icon: isWaiting ? 'time-outline' : 'link',
    title: formatLink(text),
    status: i18n.t(isWaiting ? 'forwards.status.waiting' : 'forwards.status.failed'),
    statusColor: isWaiting ? 'accent' : 'error',
    createdAt,
    params: { pendingId: id },
  };
}

/** Newest first. */
export function buildForwardEntries(
  pendingForwards: PendingForward[],
  jobs: ForwardSummary[],
): ForwardEntry[] {
  const entries = [...pendingForwards.map(describePendingForward), ...jobs.map(describeJob)];
  return entries.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
