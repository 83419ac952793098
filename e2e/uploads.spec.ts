import { expect, test } from './support';
import {
  confirmDialog,
  confirmPin,
  createOwnMap,
  getField,
  getPlaceFormPath,
  pressButton,
} from './support/authoring';
import {
  chooseFiles,
  createLongVideo,
  MEDIA_UPLOAD_URL,
  renamedTextFile,
  samplePhoto,
  sampleVideo,
} from './support/media';

async function openPlaceForm(openApp, user) {
  const map = await createOwnMap(user);
  const page = await openApp({ path: getPlaceFormPath(map), user });
  const listMedia = async () => (await user.api.get(`/places/${map.places[0].id}`)).media;
  return { page, listMedia };
}

test('a new place uploads its photo and video after it is saved', async ({ openApp, user }) => {
  const map = await createOwnMap(user, []);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Add a place');
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 60, y: 420 } });
  await confirmPin(page);
  await getField(page, 'Name').fill('The bridge');
  await chooseFiles(page, [samplePhoto, sampleVideo]);
  await expect(page.getByTestId('upload')).toHaveCount(2);
  await pressButton(page, 'Save place');

  await expect
    .poll(async () => (await user.api.get(`/maps/${map.id}`)).places[0]?.media)
    .toMatchObject([{ kind: 'photo' }, { kind: 'video', posterUrl: expect.any(String) }]);
});

test('a failed upload succeeds on Retry', async ({ openApp, user }) => {
  const { page, listMedia } = await openPlaceForm(openApp, user);
  await page.route(MEDIA_UPLOAD_URL, (route) => route.abort(), { times: 1 });
  await chooseFiles(page, [samplePhoto]);
  await pressButton(page, 'Retry');

  await expect(page.getByTestId('stored-media')).toHaveCount(1);
  expect(await listMedia()).toHaveLength(1);
});

test('cancelling an upload lets the next one through', async ({ openApp, user }) => {
  const { page, listMedia } = await openPlaceForm(openApp, user);
  await page.route(MEDIA_UPLOAD_URL, () => undefined, { times: 1 });
  const stalledRequest = page.waitForRequest(MEDIA_UPLOAD_URL);
  await chooseFiles(page, [sampleVideo, samplePhoto]);
  await stalledRequest;
  await expect(page.getByRole('progressbar', { name: 'Uploading Video 1' })).toBeVisible();
  await pressButton(page, 'Cancel Video 1');

  await expect(page.getByTestId('stored-media')).toHaveCount(1);
  expect(await listMedia()).toMatchObject([{ kind: 'photo' }]);
});

test('a long video and a renamed text file each get their own message', async ({
  openApp,
  user,
}) => {
  const { page } = await openPlaceForm(openApp, user);
  await chooseFiles(page, [createLongVideo(), renamedTextFile]);

  await expect(page.getByText('Video 1: That video is over 60 seconds.')).toBeVisible();
  await expect(page.getByText('Photo 2: That isn’t a photo or video we can open.')).toBeVisible();
});

test('an 11th item is refused and the first 10 are stored', async ({ openApp, user }) => {
  const { page } = await openPlaceForm(openApp, user);
  await chooseFiles(page, Array(11).fill(samplePhoto));

  await expect(page.getByText('A place holds up to 10 photos and videos.')).toBeVisible();
  await expect(page.getByTestId('stored-media')).toHaveCount(10, { timeout: 150_000 });
});

test('a stored item can become the cover, and be removed', async ({ openApp, user }) => {
  const { page, listMedia } = await openPlaceForm(openApp, user);
  await chooseFiles(page, [samplePhoto, sampleVideo]);
  await pressButton(page, 'Video 2');
  await pressButton(page, 'Make it the cover');
  await pressButton(page, 'Photo 2');
  await pressButton(page, 'Remove');
  await confirmDialog(page, 'Remove');

  await expect(page.getByTestId('stored-media')).toHaveCount(1);
  expect(await listMedia()).toMatchObject([{ kind: 'video' }]);
});

test('a chosen photo becomes the avatar', async ({ openApp, user }) => {
  const page = await openApp({ path: '/profile', user });
  await pressButton(page, 'Edit profile');
  await chooseFiles(page, [samplePhoto], 'Add a photo');

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  expect((await user.api.get('/me')).avatarUrl).toEqual(expect.any(String));
});
