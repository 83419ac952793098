import { expect } from '../support';
import { confirmDialog, createOwnMap, pressButton } from '../support/authoring';
import { openTab } from '../support/library';
import { JOURNEY_TIMEOUT_MS, test } from './fixtures';

test('a friend without the app opens a link, saves the map and loses it to a revocation', async ({
  openApp,
  page: browserTab,
  user: owner,
  t,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const map = await createOwnMap(owner);
  const [place] = map.places;
  const ownerPhone = await openApp({ user: owner, path: `/maps/${map.id}` });

  const link = await test.step('the owner creates a link', async () => {
    await pressButton(ownerPhone, 'Share');
    await pressButton(ownerPhone, 'Create a link');
    return ownerPhone.getByTestId('share-link').innerText();
  });

  const appLink = await test.step('the friend reads the map in a browser', async () => {
    await browserTab.goto(link);
    await expect(browserTab.getByRole('heading', { name: map.title })).toBeVisible();
    await expect(browserTab.getByText(place.note)).toBeVisible();
    return browserTab.getByRole('link', { name: 'Open in Fondmap' }).first().getAttribute('href');
  });

  const phone = await openApp({ path: appLink.replace('fondmap://', '/') });
  const savedRow = phone.getByTestId('saved-row').filter({ visible: true });

  await test.step('opens it in the app, saves it and marks a visit', async () => {
    await pressButton(phone, 'Save map');
    await phone.getByLabel(t('library.visitLabel', { name: place.name })).click();
    await pressButton(phone, 'Back');
    await openTab(phone, 'Saved');
    await savedRow.getByText(map.title).click();
    await expect(phone.getByText(place.note)).toBeVisible();
    await pressButton(phone, 'Back');
  });

  await test.step('the owner revokes the link', async () => {
    await pressButton(ownerPhone, 'Revoke link');
    await confirmDialog(ownerPhone, 'Revoke link');
    await expect(ownerPhone.getByRole('radio', { name: /^Private/ })).toBeChecked();
  });

  await test.step('the map leaves the phone, and the visit stays', async () => {
    await phone.reload();
    await expect(savedRow).toContainText('Map not available');
    await openTab(phone, 'Visited');
    await expect(savedRow).toContainText(place.name);
    await expect
      .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(place.note);
  });

  await test.step('the web page is gone too', async () => {
    await browserTab.reload();
    await expect(browserTab.getByRole('heading', { name: 'Map not available' })).toBeVisible();
  });
});
