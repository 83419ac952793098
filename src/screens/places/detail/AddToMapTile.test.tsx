import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildMapSummary, buildPlace } from '../../../../test/builders';
import { createErrorReply, getRequests, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/render';
import { AddToMapTile } from './AddToMapTile';

const COPY_ROUTE = 'POST /places/place-1/copies';
const place = buildPlace({ id: 'place-1', mapId: 'source-map' });

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

async function chooseMap(visibility, copyReply) {
  const map = buildMapSummary({ id: 'own-map', title: 'Coffee', visibility });
  mockApi({ 'GET /me/maps': { items: [map], nextCursor: null }, [COPY_ROUTE]: copyReply });
  renderScreen(() => <AddToMapTile place={place} shareToken="token-1" />, { user: buildAccount() });
  await pressButton('Add to my map');
  await pressButton(/^Coffee/);
}

test('a place of a shared map is copied with that map’s token', async () => {
  await chooseMap('private', place);

  await screen.findByText('Added to Coffee');
  expect(getRequests(COPY_ROUTE)[0].query).toEqual({ shareToken: 'token-1' });
});

test('a public map asks for the user’s own note first', async () => {
  await chooseMap('public', place);
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'Worth the queue.');
  await pressButton('Add to my map');

  await screen.findByText('Added to Coffee');
  expect(getRequests(COPY_ROUTE)).toMatchObject([
    { body: { mapId: 'own-map', note: 'Worth the queue.' } },
  ]);
});

test('a duplicate is explained', async () => {
  await chooseMap('private', createErrorReply(409, 'place_already_in_map'));

  expect(await screen.findByText('This place is already on that map.')).toBeOnTheScreen();
});
