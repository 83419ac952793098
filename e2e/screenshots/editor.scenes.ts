import { signInSeedUser, signInUser } from '../support';
import {
  createOwnMap,
  getField,
  getPlaceFormPath,
  makeCreator,
  pressButton,
  samplePlaces,
} from '../support/authoring';
import type { Fixtures } from '../support/fixtures';
import {
  chooseFiles,
  MEDIA_UPLOAD_URL,
  renamedTextFile,
  samplePhoto,
  sampleVideo,
} from '../support/media';
import { defineScene } from './defineScene';

async function openEditor(openApp: Fixtures['openApp'], places?: object[], isShared = false) {
  const user = await signInUser();
  await makeCreator(user);
  const map = await createOwnMap(user, places, { description: 'Two days, on foot, no queues.' });
  if (isShared) await user.api.put(`/maps/${map.id}/share`);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await page.getByText(map.title).waitFor();
  return page;
}

async function openPlaceForm(openApp: Fixtures['openApp'], placeIndex = 0) {
  const user = await signInUser();
  const map = await createOwnMap(user);
  const page = await openApp({ path: getPlaceFormPath(map, placeIndex), user });
  return { page, user, map };
}

defineScene('my-maps-guest', async ({ openApp, t }) => {
  const page = await openApp({ path: '/my-maps' });
  await page.getByText(t('myMaps.signedOut.title')).waitFor();
  return page;
});

defineScene('my-maps-empty', async ({ openApp, t }) => {
  const page = await openApp({ path: '/my-maps', user: await signInUser() });
  await page.getByText(t('myMaps.empty.title')).waitFor();
  return page;
});

defineScene('my-maps-public', async ({ openApp }) => {
  const page = await openApp({ path: '/my-maps', user: await signInSeedUser('ines@example.com') });
  await page.getByTestId('own-map').first().waitFor();
  return page;
});

defineScene('my-maps-offline-cached', async ({ openApp, t }) => {
  const user = await signInUser();
  const sharedMap = await createOwnMap(user);
  await user.api.put(`/maps/${sharedMap.id}/share`);
  await createOwnMap(user, [], { title: 'חומוסיות בגליל', countryCode: 'IL' });
  const page = await openApp({ path: '/my-maps', user });
  await page.getByTestId('own-map').first().waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.banner')).waitFor();
  return page;
});

defineScene('editor-new-map', async ({ openApp, t }) => {
  const page = await openApp({ path: '/map-form', user: await signInUser() });
  await getField(page, t('editor.map.fields.title')).fill('Lisbon Cafés');
  await pressButton(page, t('pickers.map.create'));
  await page.getByText(t('editor.map.countryRequired')).waitFor();
  return page;
});

defineScene('editor-country', async ({ openApp, t }) => {
  const page = await openApp({ path: '/map-form', user: await signInUser() });
  await page.getByText(t('pickers.country.title')).click();
  await page.getByRole('dialog').waitFor();
  return page;
});

defineScene('editor-empty', ({ openApp }) => openEditor(openApp, []));

defineScene('editor-places', ({ openApp }) =>
  openEditor(
    openApp,
    samplePlaces.map((place, index) => (index === 1 ? { ...place, note: '' } : place)),
  ),
);

defineScene('editor-export', async ({ openApp, t }) => {
  const page = await openEditor(openApp);
  await pressButton(page, t('editor.mapMenuLabel'));
  await pressButton(page, t('editor.export.title'));
  await page.getByText('GeoJSON').waitFor();
  return page;
});

defineScene('editor-drop-pin', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp, samplePlaces.length);
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 230, y: 190 } });
  await page.getByText(t('pickers.place.prompt')).waitFor({ state: 'hidden' });
  return page;
});

defineScene('editor-search', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp, samplePlaces.length);
  await getField(page, t('pickers.place.searchPlaceholder')).fill('cafe');
  await page.getByRole('dialog').getByText('Café').first().waitFor();
  return page;
});

defineScene('editor-restored-draft', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp);
  await getField(page, t('editor.place.fields.note')).fill('Ask for the counter seats.');
  await page.reload();
  await page.getByText(t('editor.draft.restored')).waitFor();
  return page;
});

defineScene('editor-delete-map', async ({ openApp, t }) => {
  const page = await openEditor(openApp);
  await pressButton(page, t('editor.mapMenuLabel'));
  await pressButton(page, t('editor.deleteMap.action'));
  return page;
});

defineScene('editor-unavailable', async ({ openApp, t }) => {
  const map = await createOwnMap(await signInUser(), []);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user: await signInUser() });
  await page.getByText(t('editor.unavailable')).waitFor();
  return page;
});

defineScene('editor-own-place', async ({ openApp, t }) => {
  const user = await signInUser();
  const { places } = await createOwnMap(user);
  const page = await openApp({ path: `/places/${places[0]?.id}`, user });
  await page.getByText(t('editor.addToMap.action')).scrollIntoViewIfNeeded();
  return page;
});

defineScene('editor-place', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp);
  await getField(page, t('editor.place.fields.name')).waitFor();
  return page;
});

defineScene('editor-place-booking', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp);
  await getField(page, t('editor.place.fields.bookingUrl')).fill('http://example.com/book');
  await getField(page, t('editor.place.fields.discountText')).fill('10% off with MAYA');
  await page.getByText(t('editor.place.discountHint')).scrollIntoViewIfNeeded();
  return page;
});

defineScene('editor-uploads', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp);
  await chooseFiles(page, [samplePhoto]);
  await page.getByTestId('stored-media').waitFor();
  await page.route(MEDIA_UPLOAD_URL, () => undefined);
  await chooseFiles(page, [sampleVideo, renamedTextFile]);
  await page.getByText(t('media.errors.unsupported_media')).scrollIntoViewIfNeeded();
  return page;
});

defineScene('editor-add-to-map', async ({ openApp, t }) => {
  const user = await signInUser();
  const { places } = await createOwnMap(user);
  await createOwnMap(user, [], { title: 'Lunch' });
  const page = await openApp({ path: `/places/${places[0]?.id}`, user });
  await pressButton(page, t('editor.addToMap.action'));
  await page.getByText('Lunch').waitFor();
  return page;
});

defineScene('editor-conflict', async ({ openApp, t }) => {
  const { page, user, map } = await openPlaceForm(openApp);
  await getField(page, t('editor.place.fields.note')).fill('Ask for the counter seats.');
  const [place] = map.places;
  await user.api.put(`/places/${place?.id}`, { ...place, note: 'Closed on Sundays.' });
  await page.getByTestId('conflict-notice').scrollIntoViewIfNeeded();
  return page;
});

defineScene('sharing-private', async ({ openApp, t }) => {
  const page = await openEditor(openApp);
  await pressButton(page, t('common.share'));
  await page.getByRole('radiogroup').waitFor();
  return page;
});

defineScene('sharing-link', async ({ openApp, t }) => {
  const page = await openEditor(openApp, samplePlaces, true);
  await pressButton(page, t('common.share'));
  await page.getByTestId('share-link').waitFor();
  return page;
});

defineScene('sharing-publish', async ({ openApp, t }) => {
  const page = await openEditor(openApp);
  await pressButton(page, t('common.share'));
  await page.getByRole('radio').last().click();
  await page.getByTestId('confirm-dialog').waitFor();
  return page;
});

defineScene('sharing-owner', async ({ openApp, t }) => {
  const user = await signInUser();
  const page = await openApp({ path: `/maps/${(await createOwnMap(user)).id}`, user });
  await page.getByRole('button', { name: t('common.share') }).waitFor();
  return page;
});

defineScene('sharing-creator', async ({ openApp, t }) => {
  const page = await openApp({ path: '/profile', user: await signInUser() });
  await pressButton(page, t('sharing.creator.title'));
  await page.getByText(t('sharing.creator.intro')).waitFor();
  return page;
});

defineScene('editor-signed-out', async ({ openApp, t }) => {
  const page = await openApp({ path: '/map-form' });
  await page.getByText(t('myMaps.signedOut.title')).waitFor();
  return page;
});

defineScene('editor-save-failed', async ({ openApp, t }) => {
  const { page } = await openPlaceForm(openApp);
  await getField(page, t('editor.place.fields.note')).fill('Ask for the counter seats.');
  await page.context().setOffline(true);
  await pressButton(page, t('editor.place.save'));
  await page.getByRole('alert').last().waitFor();
  return page;
});

defineScene('map-detail-empty', async ({ openApp, t }) => {
  const user = await signInUser();
  const page = await openApp({ path: `/maps/${(await createOwnMap(user, [])).id}`, user });
  await page.getByText(t('mapDetail.empty.title')).waitFor();
  return page;
});
