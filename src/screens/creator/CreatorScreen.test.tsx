import { fireEvent, screen } from '@testing-library/react-native';

import { buildCreator, buildMapSummary } from '../../../test/builders';
import { createErrorReply, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { CreatorScreen } from './CreatorScreen';

function renderCreator(replies = {}) {
  mockApi({
    'GET /users/creator-1': buildCreator({ countryCodes: ['PT', 'ES'] }),
    'GET /users/creator-1/maps': { items: [buildMapSummary()], nextCursor: null },
    ...replies,
  });
  return renderScreen(CreatorScreen, { params: { userId: 'creator-1' } });
}

test('the profile shows the bio, the country count and the public maps', async () => {
  renderCreator();

  expect(await screen.findByText('Slow mornings in Porto')).toBeOnTheScreen();
  expect(screen.getByText('Slow mornings and long lunches.')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 Countries')).toBeOnTheScreen();
});

test('a covered country opens its maps', async () => {
  const { navigate } = renderCreator();
  fireEvent.press(await screen.findByRole('button', { name: 'Spain' }));
  expect(navigate).toHaveBeenCalledWith('CountryMaps', { countryCode: 'ES' });
});

test('a creator without public maps has an empty state', async () => {
  renderCreator({ 'GET /users/creator-1/maps': { items: [], nextCursor: null } });
  expect(await screen.findByText('No public maps yet.')).toBeOnTheScreen();
});

test('the profile stays when only its maps fail to load', async () => {
  renderCreator({ 'GET /users/creator-1/maps': networkFailure });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Inês Moura')).toBeOnTheScreen();
});

test('a deleted user is not available', async () => {
  renderCreator({ 'GET /users/creator-1': createErrorReply(404, 'not_found') });
  expect(await screen.findByText('Profile not available')).toBeOnTheScreen();
});
