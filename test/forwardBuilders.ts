import type { ForwardJob, ForwardQuota } from '../src/api/forwards';

export const POST_LINK = 'https://www.instagram.com/reel/Abc/';

export function buildCandidate(
  index: number,
  name: string,
  confidence: number,
): ForwardJob['candidates'][number] {
  return {
    index,
    name,
    lat: 41.14 + index / 100,
    lng: -8.61,
    address: null,
    providerPlaceId: null,
    category: 'other',
    note: '',
    layer: null,
    confidence,
    isSaved: false,
  };
}

export function buildForwardJob(overrides: Partial<ForwardJob> = {}): ForwardJob {
  const { candidates = [], unresolved = [] } = overrides;
  return {
    id: 'job-1',
    status: 'ready',
    sourceType: 'social_post',
    sourceUrl: POST_LINK,
    service: 'instagram',
    title: 'A day in Porto',
    candidateCount: candidates.length,
    unresolvedCount: unresolved.length,
    savedCount: 0,
    mapId: null,
    errorCode: null,
    error: null,
    createdAt: '2027-01-10T10:00:00Z',
    candidates,
    unresolved,
    report: {
      addedCount: 0,
      duplicateCount: 0,
      missingCount: 0,
      skippedShapeCount: 0,
      skippedRecordCount: 0,
      invalidPositionCount: 0,
      shortenedTextCount: 0,
    },
    ...overrides,
  };
}

export function buildQuota(freeUsed: number, packBalance = 0): ForwardQuota {
  const resetsAt = new Date(Date.now() + 3_600_000).toISOString();
  return { freeUsed, freeRemaining: 3 - freeUsed, packBalance, resetsAt };
}
