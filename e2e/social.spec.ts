import { ApiClient, expect, test } from './support';
import { signUpInApp } from './support/signIn';
import { openComments, postComment, publishPlace, signInNamedUser } from './support/social';

test('a comment reaches the creator’s inbox live through a second server process', async ({
  openApp,
  startApiProcess,
  t,
}) => {
  const { creator, place } = await publishPlace();
  const commenter = await signInNamedUser('Robin Hale');
  const secondApi = new ApiClient({ apiUrl: await startApiProcess() });
  const serverMessages: string[] = [];
  const creatorPage = await openApp({
    user: creator,
    path: '/profile',
    prepare: async (page) =>
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => serverMessages.push(String(payload))),
      ),
  });
  await expect.poll(() => serverMessages).toContain('{"type":"ready"}');
  const commenterPage = await openApp({
    user: commenter,
    path: `/places/${place.id}`,
    prepare: (page) =>
      page.route('**/comments', (route) =>
        route.continue({ url: `${secondApi.options.apiUrl}/places/${place.id}/comments` }),
      ),
  });

  await openComments(commenterPage);
  await postComment(commenterPage, 'Is it windy in June?');
  await commenterPage.getByRole('button', { name: t('social.terms.accept') }).click();

  await expect(creatorPage.getByTestId('tab-badge')).toBeVisible();
  await creatorPage.getByRole('button', { name: t('social.activity.title') }).click();
  await expect(creatorPage.getByText('Robin Hale commented on Tinganes')).toBeVisible();
  await expect(creatorPage.getByText('Is it windy in June?')).toBeVisible();
  await expect(creatorPage.getByTestId('tab-badge')).toHaveCount(0);
});

test('the first comment records the acceptance of the terms', async ({ openApp, user, t }) => {
  const { place } = await publishPlace();
  const page = await openApp({ user, path: `/places/${place.id}` });

  await openComments(page);
  await postComment(page, 'Lovely');
  await page.getByRole('button', { name: t('social.terms.accept') }).click();

  await expect(page.getByText(t('social.age.now'))).toBeVisible();
  expect(await user.api.get('/me')).toMatchObject({ termsAcceptedAt: expect.any(String) });
});

test('the creator replies from the inbox', async ({ openApp, t }) => {
  const { creator, place } = await publishPlace();
  const commenter = await signInNamedUser('Robin Hale');
  await commenter.api.post(`/places/${place.id}/comments`, { text: 'Is it windy in June?' });
  const page = await openApp({ user: creator, path: '/activity' });

  await page.getByText('Robin Hale commented on Tinganes').click();
  await page
    .getByRole('button', { name: t('social.comments.replyTo', { name: 'Robin Hale' }) })
    .click();
  await postComment(page, 'Always.');

  await expect
    .poll(() => commenter.api.get('/me/activity'))
    .toMatchObject({ items: [{ kind: 'reply', commentText: 'Always.' }] });
});

test('the place’s owner deletes another user’s comment', async ({ openApp, user, t }) => {
  const { creator, place } = await publishPlace();
  await user.api.post(`/places/${place.id}/comments`, { text: 'Buy my tour' });
  const page = await openApp({ user: creator, path: `/places/${place.id}` });

  await openComments(page);
  await page.getByRole('button', { name: t('social.safety.menu.comment') }).click();
  await page.getByRole('button', { name: t('social.comments.delete') }).click();
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();

  await expect(page.getByText(t('social.comments.emptyTitle'))).toBeVisible();
  await expect(page.getByLabel('Comment, 0 comments')).toBeAttached();
});

test('a guest’s like is saved after sign-in', async ({ openApp, api }) => {
  const { place } = await publishPlace();
  const page = await openApp({ path: `/places/${place.id}` });

  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await signUpInApp(page);

  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect.poll(() => api.get(`/places/${place.id}`)).toMatchObject({ likeCount: 1 });
});

test('a like that fails rolls back with a message', async ({ openApp, user }) => {
  const { place } = await publishPlace();
  const page = await openApp({ user, path: `/places/${place.id}` });
  const heldRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/like', (route) => resolve(() => route.abort()));
  });

  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  const failRequest = await heldRequest;
  await failRequest();

  await expect(page.getByText('That wasn’t saved.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
});

test('a followed creator gains a follower and joins the list', async ({ openApp, user, t }) => {
  const { creator } = await publishPlace();
  const page = await openApp({ user, path: `/users/${creator.id}` });

  await page
    .getByRole('button', { name: t('social.follow.followUser', { name: creator.name }) })
    .click();
  await expect(page.getByLabel('1 Follower')).toBeVisible();
  await expect.poll(() => user.api.get(`/users/${creator.id}`)).toMatchObject({ isFollowed: true });

  const secondPage = await openApp({ user, path: '/following' });
  await expect(secondPage.getByText(creator.name)).toBeVisible();
});

test('a map is reported with a reason and details', async ({ openApp, user, t }) => {
  const { place } = await publishPlace();
  const page = await openApp({ user, path: `/maps/${place.mapId}` });

  await page.getByRole('button', { name: t('social.safety.menu.map') }).click();
  await page.getByRole('button', { name: t('social.safety.report.map') }).click();
  await page.getByRole('radio', { name: t('social.safety.reasons.misleading') }).click();
  await page.getByRole('textbox', { name: t('social.safety.details') }).fill('It has closed.');
  const reportRequest = page.waitForRequest('**/reports');
  await page.getByRole('button', { name: t('social.safety.sendReport') }).click();

  await expect(page.getByText(t('social.safety.reportSent'))).toBeVisible();
  expect((await reportRequest).postDataJSON()).toEqual({
    targetKind: 'map',
    targetId: place.mapId,
    reason: 'misleading',
    details: 'It has closed.',
  });
});

test('a blocked creator is hidden until they are unblocked in Profile', async ({
  openApp,
  user,
  t,
}) => {
  const { creator, place } = await publishPlace();
  const getPlaceStatus = async () => (await user.api.send('GET', `/places/${place.id}`)).status;
  const page = await openApp({ user, path: `/users/${creator.id}` });

  await page.getByRole('button', { name: t('social.safety.menu.user') }).click();
  await page
    .getByRole('button', { name: t('social.safety.blockUser', { name: creator.name }) })
    .click();
  await page.getByRole('button', { name: t('social.safety.block'), exact: true }).click();
  await expect.poll(getPlaceStatus).toBe(404);

  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await page.getByRole('button', { name: t('social.safety.blockedUsers') }).click();
  await page
    .getByRole('button', { name: t('social.safety.unblockUser', { name: creator.name }) })
    .click();
  await expect(page.getByText(t('social.safety.noBlocksTitle'))).toBeVisible();
  await expect.poll(getPlaceStatus).toBe(200);
});

test('a booking tap appears in the creator’s statistics', async ({ openApp, t }) => {
  const { creator, place } = await publishPlace();
  const page = await openApp({
    path: `/places/${place.id}`,
    // The booking site is beyond loopback, so its window must not open.
    prepare: (newPage) => newPage.addInitScript('window.open = () => null'),
  });

  const tapResponse = page.waitForResponse('**/booking-taps');
  await page.getByRole('link', { name: t('place.booking.title') }).click();
  await tapResponse;

  const creatorPage = await openApp({ user: creator, path: '/statistics' });
  await expect(creatorPage.getByLabel('Booking taps: 1')).toBeVisible();
});
