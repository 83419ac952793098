import { requestApi, type ApiReply } from './request';
import type { Schemas } from './types';

export type ForwardJob = Schemas['ForwardJob'];
export type ForwardSummary = Schemas['ForwardSummary'];
export type ForwardQuota = ApiReply<'get', '/forwards/quota'>;
export type ImportReport = Schemas['ImportReport'];
export type PlaceSelection = Schemas['PlaceSelection'];
export type SaveDestination = Schemas['SaveDestination'];
export type UnresolvedPlace = Schemas['UnresolvedPlace'];

const UPLOAD_TIMEOUT_MS = 180_000;

export function isForwardFinished({ status }: Pick<ForwardSummary, 'status'>): boolean {
  return status === 'ready' || status === 'failed';
}

export function uploadImportFile(file: Blob): Promise<ForwardJob> {
  const body = new FormData();
  body.append('file', file);
  return requestApi('post', '/imports', { body, timeout: UPLOAD_TIMEOUT_MS });
}
