import { createFakeMedia } from '../../test/fakeServices';
import { TEST_API_URL } from '../../test/mockApi';
import { setApiCredentials } from './client';
import { uploadAvatar } from './uploads';

function uploadThrough(sendFiles) {
  return uploadAvatar(createFakeMedia({ sendFiles }), {
    files: { file: { uri: 'file:///photo.jpg', byteCount: 1 } },
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

afterEach(() => setApiCredentials(null));

test('an upload carries the session token and returns the parsed reply', async () => {
  setApiCredentials({ token: 'token-1' });
  const sendFiles = jest.fn(async () => ({ status: 200, body: '{"id":"user-1"}' }));

  expect(await uploadThrough(sendFiles)).toEqual({ id: 'user-1' });
  expect(sendFiles.mock.calls[0][0]).toMatchObject({
    url: `${TEST_API_URL}/me/avatar`,
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('a refusal keeps the server’s error code', async () => {
  const body = '{"code":"too_many_pixels","message":"too large"}';

  await expect(uploadThrough(async () => ({ status: 422, body }))).rejects.toMatchObject({
    code: 'too_many_pixels',
    status: 422,
  });
});

test('a transfer without a reply is a network error', async () => {
  await expect(uploadThrough(() => Promise.reject(new Error('reset')))).rejects.toMatchObject({
    code: 'network_error',
  });
});
