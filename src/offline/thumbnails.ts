import type { Detail, DetailCache } from './detailCache';
import type { ImageCache } from './types';

function listThumbnailUrls(detail: Detail): string[] {
  const media =
    'places' in detail
      ? [...detail.covers, ...detail.places.flatMap((place) => place.media.slice(0, 1))]
      : detail.media.slice(0, 1);
  return [...new Set(media.map(({ thumbnailUrl }) => thumbnailUrl))];
}

/** Downloads the thumbnails of cached maps and places. Those that fail are tried on the next call. */
export async function prefetchThumbnails(
  details: DetailCache,
  images: ImageCache,
  shouldContinue: () => boolean,
): Promise<void> {
  for (const id of details.listIdsWithoutThumbnails()) {
    if (!shouldContinue()) return;
    const detail = await details.read(id);
    const urls = detail ? listThumbnailUrls(detail) : [];
    if (urls.length === 0 || (await images.prefetch(urls))) {
      await details.setHasThumbnails([id], true);
    }
  }
}

/** The image cache cannot delete one image, so it is emptied and the rest are downloaded again. */
export async function evictThumbnails(details: DetailCache, images: ImageCache): Promise<void> {
  await details.setHasThumbnails(details.listIds(), false);
  await images.clear();
}
