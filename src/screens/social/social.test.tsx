import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount, buildUserSummary } from '../../../test/builders';
import { getRequests, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { buildActivity, buildPage } from '../../../test/socialBuilders';
import { SafetyGroup } from '../profile/SafetyGroup';
import { ActivityScreen } from './ActivityScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { StatisticsScreen } from './StatisticsScreen';

const user = buildAccount();

test.each([
  [{ kind: 'follow', placeId: null }, /started following you/, 'Creator', { userId: 'user-2' }],
  [{ kind: 'like' }, /liked Café da Praça/, 'Place', { placeId: 'place-1' }],
  [
    { kind: 'reply', commentText: 'Yes' },
    /replied to you/,
    'Place',
    { placeId: 'place-1', section: 'comments' },
  ],
  [
    { kind: 'new_map', placeId: null, mapId: 'map-1' },
    /a new map/,
    'MapDetail',
    { mapId: 'map-1' },
  ],
])('the activity entry %j opens its target', async (entry, text, routeName, params) => {
  mockApi({ 'GET /me/activity': buildPage([buildActivity(entry)]) });
  const { navigate } = renderScreen(ActivityScreen, { user });
  fireEvent.press(await screen.findByText(text));
  expect(navigate).toHaveBeenCalledWith(routeName, params);
});

test('opening the inbox marks its newest entry as read', async () => {
  const entries = [9, 7].map((id) => buildActivity({ id, isRead: false }));
  mockApi({ 'GET /me/activity': buildPage(entries), 'PUT /me/activity/read': null });
  renderScreen(ActivityScreen, { user });
  await waitFor(() => expect(getRequests('PUT /me/activity/read')[0]?.body).toEqual({ lastId: 9 }));
});

test('a guest’s inbox asks for sign-in and sends no request', () => {
  renderScreen(ActivityScreen);
  expect(screen.getByText('Sign in to see this')).toBeOnTheScreen();
  expect(getRequests('GET /me/activity')).toEqual([]);
});

test('a failed unblock returns the user to the list with a message', async () => {
  mockApi({ 'GET /me/blocks': buildPage([buildUserSummary()]) });
  renderScreen(BlockedUsersScreen, { user });
  fireEvent.press(await screen.findByText('Unblock'));
  await screen.findByText(/That wasn’t saved/);
  expect(await screen.findByText('Inês Moura')).toBeOnTheScreen();
});

test('statistics add up the totals of all maps', async () => {
  const totals = { saveCount: 0, placeSaveCount: 0, visitCount: 0, bookingTapCount: 0 };
  const maps = [3, 4].map((likeCount) => ({
    ...totals,
    likeCount,
    mapId: `map-${likeCount}`,
    title: 'Porto',
    countryCode: 'PT',
  }));
  mockApi({ 'GET /me/map-statistics': buildPage(maps) });
  renderScreen(StatisticsScreen, { user });
  expect(await screen.findByLabelText('Likes: 7')).toBeOnTheScreen();
});

test('Contact us writes to the configured address', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderScreen(SafetyGroup, { services: { contactEmail: 'help@example.org' } });
  fireEvent.press(screen.getByText('Contact us'));
  expect(openUrl).toHaveBeenCalledWith('mailto:help@example.org');
});
