import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildCreator, buildUserSummary } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { mockApi } from '../../test/mockApi';
import { renderScreen } from '../../test/render';
import { buildPage, buildPlaceDetail } from '../../test/socialBuilders';
import { CreatorScreen } from '../screens/creator/CreatorScreen';
import { PlaceScreen } from '../screens/places/PlaceScreen';
import { BlockedUsersScreen } from '../screens/social/BlockedUsersScreen';

jest.mock('expo-video', () => ({}));

const user = buildAccount();

async function waitUntilSaved(queryClient) {
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  const savedAt = Date.now();
  await waitFor(() => expect(Date.now()).toBeGreaterThan(savedAt));
}

// The server's replies never include the change, as if another device had undone it.
test.each([
  {
    change: 'like',
    component: PlaceScreen,
    params: { placeId: 'place-1' },
    replies: { 'GET /places/place-1': buildPlaceDetail(), 'PUT /places/place-1/like': null },
    buttonName: 'Like, 0 likes',
  },
  {
    change: 'follow',
    component: CreatorScreen,
    params: { userId: 'creator-1' },
    replies: {
      'GET /users/creator-1': buildCreator({ isCreator: true, isFollowed: false }),
      'PUT /users/creator-1/follow': null,
    },
    buttonName: 'Follow Inês Moura',
  },
  {
    change: 'unblock',
    component: BlockedUsersScreen,
    params: {},
    replies: {
      'GET /me/blocks': buildPage([buildUserSummary()]),
      'DELETE /users/creator-1/block': null,
    },
    buttonName: 'Unblock Inês Moura',
  },
])(
  'a reply requested after a saved $change replaces it',
  async ({ component, params, replies, buttonName }) => {
    mockApi(replies);
    const { queryClient } = renderScreen(component, { user, params });
    await pressButton(buttonName);
    await waitUntilSaved(queryClient);

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);

test('a reply requested before a like does not replace it', async () => {
  mockApi({ 'GET /places/place-1': buildPlaceDetail(), 'PUT /places/place-1/like': null });
  const { queryClient } = renderScreen(PlaceScreen, { user, params: { placeId: 'place-1' } });
  await screen.findByRole('button', { name: 'Like, 0 likes' });
  let sendReply;
  mockApi({ 'GET /places/place-1': () => new Promise((resolve) => (sendReply = resolve)) });
  await act(async () => void queryClient.invalidateQueries());
  await pressButton('Like, 0 likes');
  await waitUntilSaved(queryClient);

  await act(async () => sendReply(buildPlaceDetail({ likeCount: 3 })));

  expect(await screen.findByRole('button', { name: 'Unlike, 4 likes' })).toBeOnTheScreen();
});
