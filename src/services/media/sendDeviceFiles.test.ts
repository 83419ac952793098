import { Buffer } from 'node:buffer';

import { sendDeviceFiles } from './sendDeviceFiles';

const mockFiles = new Map();
const mockUpload = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  FileMode: {},
  File: function (...segments) {
    const uri = segments.join('/');
    let offset = 0;
    return {
      size: mockFiles.get(uri)?.length,
      create: () => mockFiles.set(uri, []),
      delete: () => mockFiles.delete(uri),
      upload: (_url, options) => mockUpload(mockFiles.get(uri), options),
      open: () => ({
        readBytes: (length) => mockFiles.get(uri).subarray(offset, (offset += length)),
        writeBytes: (bytes) => mockFiles.get(uri).push(bytes),
        close: () => undefined,
      }),
    };
  },
}));

const videoText = 'abcdefg'.repeat(400_000);

function sendVideo() {
  mockFiles.set('video', Buffer.from(videoText)).set('poster', Buffer.from('jpeg'));
  return sendDeviceFiles({
    url: 'http://127.0.0.1:1/upload',
    headers: {},
    files: { file: { uri: 'video' }, poster: { uri: 'poster' } },
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

test('the body is a multipart form of both files, across chunk boundaries', async () => {
  await sendVideo();

  const [chunks, { headers }] = mockUpload.mock.lastCall;
  const [, boundary] = headers['Content-Type'].split('boundary=');
  const formatPart = (name, text) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"; filename="${name}"\r\n\r\n${text}\r\n`;
  expect(Buffer.concat(chunks).toString()).toBe(
    `${formatPart('file', videoText)}${formatPart('poster', 'jpeg')}--${boundary}--\r\n`,
  );
});

test('the body file is deleted after a failed transfer', async () => {
  mockUpload.mockRejectedValueOnce(new Error('reset'));

  await expect(sendVideo()).rejects.toThrow('reset');
  expect([...mockFiles.keys()]).toEqual(['video', 'poster']);
});
