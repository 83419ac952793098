import { expect } from '../support';
import { confirmDialog, confirmPin, getField, pressButton } from '../support/authoring';
import { openTab } from '../support/library';
import { chooseFiles, samplePhoto, sampleVideo } from '../support/media';
import { signUpInApp } from '../support/signIn';
import { openComments, postComment, signInNamedUser } from '../support/social';
import { JOURNEY_TIMEOUT_MS, test } from './fixtures';

const MAP_TITLE = 'Malta by ferry';
const PLACE_NAME = 'Sliema ferry pier';
const NOTE = 'Sit on the top deck, on the left, at sunset.';
const DISCOUNT = '10% off with NOA';
const QUESTION = 'Does it run in winter?';
const ANSWER = 'Yes, every half hour.';

test('a creator builds a map with media and a discount, publishes it and answers a comment', async ({
  openApp,
  t,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const phone = await openApp({ path: '/my-maps' });

  await test.step('signs up and starts a map', async () => {
    await pressButton(phone, 'Sign in');
    await signUpInApp(phone);
    await pressButton(phone, 'New map');
    await getField(phone, 'Title').fill(MAP_TITLE);
    await pressButton(phone, 'Country, Choose a country');
    await getField(phone, 'Search countries').fill('malta');
    await pressButton(phone, 'Malta');
    await pressButton(phone, 'Create map');
  });

  await test.step('adds a place with a photo, a video and a discount', async () => {
    await pressButton(phone, 'Add a place');
    await phone
      .getByRole('dialog')
      .getByTestId('map')
      .click({ position: { x: 195, y: 380 } });
    await confirmPin(phone);
    await getField(phone, 'Name').fill(PLACE_NAME);
    await getField(phone, 'Your note').fill(NOTE);
    await chooseFiles(phone, [samplePhoto, sampleVideo]);
    await expect(phone.getByTestId('upload')).toHaveCount(2);
    await getField(phone, 'Booking link').fill('https://example.com/ferry');
    await getField(phone, 'Discount').fill(DISCOUNT);
    await pressButton(phone, 'Save place');
    await phone
      .getByRole('button', { name: t('editor.editPlaceLabel', { name: PLACE_NAME }) })
      .click();
    await expect(phone.getByTestId('stored-media')).toHaveCount(2, { timeout: 120_000 });
    await pressButton(phone, /^(Back|Close)$/);
  });

  await test.step('becomes a creator and publishes', async () => {
    await pressButton(phone, 'Share');
    await phone.getByRole('radio', { name: /^Public/ }).click();
    await confirmDialog(phone, 'Become a creator');
    await getField(phone, 'Name').fill('Noa Vella');
    await getField(phone, 'About you').fill('Islands and their ferries.');
    await phone.getByRole('checkbox').click();
    await pressButton(phone, 'Become a creator');
    await phone.getByRole('radio', { name: /^Public/ }).click();
    await confirmDialog(phone, 'Yes, publish');
    await expect(phone.getByRole('radio', { name: /^Public/ })).toBeChecked();
    await pressButton(phone, 'Close');
    await pressButton(phone, 'Back');
    await expect(phone.getByTestId('own-map')).toContainText('Public');
  });

  const readerPhone = await openApp({ path: '/search', user: await signInNamedUser('Robin Hale') });

  await test.step('a traveller finds the place and asks a question', async () => {
    await readerPhone.getByRole('textbox').fill('sliema');
    await readerPhone.getByRole('button', { name: PLACE_NAME }).first().click();
    await expect(readerPhone.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
    await expect(readerPhone.getByText(DISCOUNT)).toBeVisible();
    await readerPhone.getByTestId('media-carousel').hover();
    await readerPhone.mouse.wheel(390, 0);
    await expect(readerPhone.getByRole('button', { name: t('place.media.pause') })).toBeVisible();
    await openComments(readerPhone);
    await postComment(readerPhone, QUESTION);
    await confirmDialog(readerPhone, t('social.terms.accept'));
  });

  await test.step('answers from the activity inbox', async () => {
    await expect(phone.getByTestId('tab-badge')).toBeVisible();
    await openTab(phone, t('social.activity.tabLabel'));
    await pressButton(phone, /^Activity/);
    await phone.getByRole('button', { name: QUESTION }).click();
    await pressButton(phone, t('social.comments.replyTo', { name: 'Robin Hale' }));
    await postComment(phone, ANSWER);
    await expect(phone.getByTestId('comment').last()).toContainText(ANSWER);
  });

  await test.step('the traveller sees the answer arrive', async () => {
    const answer = readerPhone.getByTestId('comment').filter({ hasText: ANSWER });
    await expect(answer).toContainText('Noa Vella');
    await expect(answer).toContainText(t('social.comments.creatorBadge'));
  });
});
