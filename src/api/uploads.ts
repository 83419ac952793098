import { AxiosError, type AxiosAdapter } from 'axios';

import type { MediaService, UploadRequest } from '../services/media/types';
import { httpClient } from './client';
import type { ApiReply } from './request';

export type Transfer = Pick<UploadRequest, 'files' | 'signal' | 'onProgress'>;

/** Sends through the platform's uploader, with the client's token and error handling. */
async function putFiles<Reply>(media: MediaService, path: string, transfer: Transfer) {
  const adapter: AxiosAdapter = async (config) => {
    const headers = { Authorization: String(config.headers.Authorization ?? '') };
    const { status, body } = await media
      .sendFiles({ ...transfer, url: httpClient.getUri(config), headers })
      .catch((cause: Error) => {
        throw new AxiosError(cause.message, AxiosError.ERR_NETWORK, config);
      });
    const response = { config, status, statusText: '', headers: {}, data: body };
    if (config.validateStatus?.(status)) return response;
    const message = `PUT ${path} returned ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return (await httpClient.put<Reply>(path, null, { adapter, signal: transfer.signal })).data;
}

export function uploadPlaceMedia(
  media: MediaService,
  { placeId, mediaId }: { placeId: string; mediaId: string },
  transfer: Transfer,
): Promise<ApiReply<'put', '/places/{id}/media/{mediaId}'>> {
  return putFiles(media, `/places/${placeId}/media/${mediaId}`, transfer);
}

export function uploadAvatar(
  media: MediaService,
  transfer: Transfer,
): Promise<ApiReply<'put', '/me/avatar'>> {
  return putFiles(media, '/me/avatar', transfer);
}
