import { ApiError } from '../api/errors';
import { mediaLimits } from '../constants/media';
import type { MediaService, PickedMedia, UploadFiles } from '../services/media/types';

/** Converts `picked` for upload. What the server would refuse is refused here, with its code. */
export async function prepareUpload(
  media: MediaService,
  picked: PickedMedia,
): Promise<UploadFiles> {
  const { videoDurationSec, videoByteCount } = mediaLimits;
  if (Math.round(picked.durationSec ?? 0) > videoDurationSec) {
    const message = `durationSec must be at most ${videoDurationSec}, got ${picked.durationSec}`;
    throw new ApiError({ code: 'video_too_long', message, status: 422 });
  }
  const files = await media.prepareMedia(picked).catch((cause: unknown) => {
    const message = `${picked.kind} could not be decoded: ${String(cause)}`;
    throw new ApiError({ code: 'unsupported_media', message, status: 415 });
  });
  if (files.file.byteCount > videoByteCount) {
    const message = `byteCount must be at most ${videoByteCount}, got ${files.file.byteCount}`;
    throw new ApiError({ code: 'video_too_large', message, status: 413 });
  }
  return files;
}
