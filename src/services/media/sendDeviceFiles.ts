import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { UploadFiles, UploadRequest } from './types';

const CHUNK_BYTE_COUNT = 1024 * 1024;

async function appendFile(output: FileHandle, source: File, signal: AbortSignal): Promise<void> {
  const input = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0, { size } = source; offset < size; offset += CHUNK_BYTE_COUNT) {
      if (signal.aborted) throw new Error('upload was cancelled');
      output.writeBytes(input.readBytes(Math.min(CHUNK_BYTE_COUNT, size - offset)));
      // The calls are synchronous, so the loop yields to keep the interface responsive.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    input.close();
  }
}

async function writeFormBody(
  body: File,
  boundary: string,
  files: UploadFiles,
  signal: AbortSignal,
) {
  const output = body.open(FileMode.WriteOnly);
  const writeText = (text: string) => output.writeBytes(new TextEncoder().encode(text));
  try {
    for (const [field, { uri }] of Object.entries(files)) {
      writeText(`--${boundary}\r\n`);
      writeText(`Content-Disposition: form-data; name="${field}"; filename="${field}"\r\n\r\n`);
      await appendFile(output, new File(uri), signal);
      writeText('\r\n');
    }
    writeText(`--${boundary}--\r\n`);
  } finally {
    output.close();
  }
}

/**
 * Writes the multipart body to a cache file, which the system then streams. React Native's FormData
 * holds a whole video in memory on iOS, and expo-file-system's multipart mode takes one file only.
 */
export async function sendDeviceFiles({ url, headers, files, signal, onProgress }: UploadRequest) {
  const boundary = randomUUID();
  const body = new File(Paths.cache, `upload-${boundary}`);
  body.create();
  try {
    await writeFormBody(body, boundary, files, signal);
    return await body.upload(url, {
      httpMethod: 'PUT',
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      // A background session waits silently for a connection, so a failure would never show.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  } finally {
    body.delete();
  }
}
