/** The server enforces the same values. */
export const mediaLimits = {
  countPerPlace: 10,
  videoDurationSec: 60,
  videoByteCount: 200 * 1024 * 1024,
} as const;

/** The long edge of the largest size that the server stores. */
export const MAX_PHOTO_EDGE_PIXELS = 1920;
export const JPEG_QUALITY = 0.85;
