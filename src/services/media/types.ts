export interface PickOptions {
  source: 'library' | 'camera';
  /** A camera takes one kind at a time. */
  kinds: PickedMedia['kind'][];
  maxCount: number;
  /** Lets the user crop a single photo to a square. */
  isSquare?: boolean;
}

export interface PickedMedia {
  kind: 'photo' | 'video';
  uri: string;
  /** Null for a photo, and for a video whose length the picker could not read. */
  durationSec: number | null;
}

export interface LocalFile {
  uri: string;
  byteCount: number;
}

/** The files of one upload, by form field. */
export type UploadFiles = { file: LocalFile; poster?: LocalFile };

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  files: UploadFiles;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface MediaService {
  /** Resolves to an empty list when the user cancels. */
  pickMedia(options: PickOptions): Promise<PickedMedia[] | 'camera_denied'>;
  /** Resizes a photo to a JPEG, or makes a video's poster. Rejects if it cannot be decoded. */
  prepareMedia(media: PickedMedia): Promise<UploadFiles>;
  /** Sends a multipart PUT. Resolves for any HTTP status, and rejects when no reply arrives. */
  sendFiles(request: UploadRequest): Promise<{ status: number; body: string }>;
}
