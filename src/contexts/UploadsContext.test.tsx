import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../test/builders';
import { createFakeMedia } from '../../test/fakeServices';
import { renderScreen } from '../../test/render';
import { UploadStatus } from '../components/media/UploadStatus';
import { Button } from '../components/ui';
import { AccountSettings } from '../screens/profile/AccountSettings';
import { useUploadQueue } from './UploadsContext';

const user = buildAccount();
const photo = { kind: 'photo', uri: 'file:///photo.heic', durationSec: null };

function Controls() {
  const queue = useUploadQueue();
  return (
    <>
      <Button label="Upload" onPress={() => queue.add('place-1', [photo], { isHeld: false })} />
      <UploadStatus placeId="place-1" />
      <AccountSettings account={user} />
    </>
  );
}

function launchApp({ account = user, isOnline = true, ...mediaOverrides } = {}) {
  const sendFiles = jest.fn(async () => ({ status: 200, body: '{}' }));
  const media = createFakeMedia({ sendFiles, ...mediaOverrides });
  return { ...renderScreen(Controls, { user: account, isOnline, services: { media } }), media };
}

/** Starts an upload that gets no reply. */
async function startUpload() {
  const app = launchApp({ sendFiles: jest.fn(() => new Promise(() => {})) });
  fireEvent.press(await screen.findByText('Upload'));
  await waitFor(() => expect(app.media.sendFiles).toHaveBeenCalled());
  return { ...app, url: app.media.sendFiles.mock.calls[0][0].url };
}

test('an interrupted upload resumes under its id at the next launch', async () => {
  const { unmount, url } = await startUpload();
  unmount();

  const { media } = launchApp();

  await waitFor(() => expect(media.sendFiles.mock.calls).toMatchObject([[{ url }]]));
});

test('an interrupted upload whose file is gone is reported', async () => {
  (await startUpload()).unmount();

  launchApp({ prepareMedia: () => Promise.reject(new Error('no such file')) });

  expect(await screen.findByText('1 item wasn’t uploaded')).toBeOnTheScreen();
});

test('another account does not resume the upload', async () => {
  const { unmount, url } = await startUpload();
  unmount();

  const { media } = launchApp({ account: buildAccount({ id: 'user-2' }) });
  fireEvent.press(await screen.findByText('Upload'));

  await waitFor(() => expect(media.sendFiles).toHaveBeenCalled());
  expect(media.sendFiles.mock.calls.map(([request]) => request.url)).not.toContain(url);
});

test('an upload that failed offline is sent on reconnecting', async () => {
  const { media, setOnline } = launchApp({ isOnline: false });
  media.sendFiles.mockRejectedValueOnce(new Error('no connection'));
  fireEvent.press(await screen.findByText('Upload'));
  await screen.findByText('1 item wasn’t uploaded');

  await setOnline(true);

  await waitFor(() => expect(media.sendFiles).toHaveBeenCalledTimes(2));
});

test('sign-out warns about an unfinished upload', async () => {
  await startUpload();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
});
