import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildPlace } from '../../../test/builders';
import { createFakeLocation } from '../../../test/fakeServices';
import { getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { AssistantScreen } from './AssistantScreen';

const ROUTE = 'POST /assistant';
const card = {
  placeId: 'place-1',
  place: buildPlace(),
  reason: '🌅 Calm, with a roof terrace.',
  highlights: [
    { start: 3, end: 7 },
    { start: 16, end: 28 },
  ],
};
const noMatch = {
  cards: [],
  isPartial: false,
  destination: null,
  textWithoutDestination: 'quiet bar',
};
const oneMatch = { ...noMatch, cards: [card] };

async function renderAssistant(reply, location = createFakeLocation('undetermined')) {
  mockApi({ [ROUTE]: reply });
  const result = renderScreen(AssistantScreen, { services: { location } });
  await act(async () => {});
  return result;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Describe a place…'), text);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function sendText(text) {
  typeText(text);
  pressButton('Send');
}

function listBodies() {
  return getRequests(ROUTE).map(({ body }) => body);
}

test('a card shows the reason with its matching words highlighted', async () => {
  await renderAssistant(oneMatch);
  sendText('quiet bar');

  expect(await screen.findByText('“🌅 Calm, with a roof terrace.”')).toBeOnTheScreen();
  const highlights = screen.getAllByTestId('highlight').map(({ props }) => props.children);
  expect(highlights).toEqual(['Calm', 'roof terrace']);
});

test('a partial match is introduced as one', async () => {
  await renderAssistant({ ...oneMatch, isPartial: true });
  sendText('quiet bar');

  expect(await screen.findByText(/^No pick matches all of that/)).toBeOnTheScreen();
});

test('a card opens its place', async () => {
  const { navigate } = await renderAssistant(oneMatch);
  sendText('quiet bar');

  fireEvent.press(await screen.findByRole('button', { name: /^Café da Praça/ }));

  expect(navigate).toHaveBeenCalledWith('Place', { placeId: 'place-1' });
});

test('a suggestion is sent in one tap', async () => {
  await renderAssistant(oneMatch);
  pressButton('Sunset spot');

  await screen.findByText('One creator pick from around the world.');
  expect(listBodies()).toEqual([{ text: 'Sunset spot' }]);
});

test.each([
  ['blank text', ' \n ', true],
  ['500 characters', '🌅'.repeat(500), false],
  ['501 characters', 'a'.repeat(501), true],
])('Send with %s', async (_name, text, disabled) => {
  await renderAssistant(oneMatch);
  typeText(text);

  expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
});

test('text over the limit is kept and explained', async () => {
  await renderAssistant(oneMatch);
  typeText('a'.repeat(501));
  fireEvent(screen.getByLabelText('Describe a place…'), 'submitEditing');

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(501))).toBeOnTheScreen();
});

test('near me sends the rounded position', async () => {
  await renderAssistant(oneMatch, createFakeLocation('granted'));
  sendText(' quiet bar ');

  await screen.findByText('One creator pick near you.');
  expect(listBodies()).toEqual([{ text: 'quiet bar', lat: 41.147, lng: -8.611 }]);
});

test('no position is sent once near me is turned off', async () => {
  await renderAssistant(oneMatch, createFakeLocation('granted'));
  pressButton('Near me');
  sendText('quiet bar');

  await screen.findByText('One creator pick from around the world.');
  expect(listBodies()).toEqual([{ text: 'quiet bar' }]);
});

test('near me turns on after the user allows location', async () => {
  await renderAssistant(oneMatch);
  pressButton('Near me');
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(await screen.findByRole('button', { name: 'Near me', selected: true })).toBeOnTheScreen();
});

test('near me opens Settings when location is blocked', async () => {
  const location = createFakeLocation('blocked');
  await renderAssistant(oneMatch, location);
  pressButton('Near me');
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  await act(async () => {});

  expect(location.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Near me', selected: false })).toBeOnTheScreen();
});

test('no match nearby widens to a search without the position', async () => {
  await renderAssistant(
    ({ body }) => (body.lat ? noMatch : oneMatch),
    createFakeLocation('granted'),
  );
  sendText('quiet bar');

  fireEvent.press(await screen.findByRole('button', { name: 'Search everywhere' }));

  expect(await screen.findByText('One creator pick from around the world.')).toBeOnTheScreen();
});

test('no match in a city widens to the text without the city', async () => {
  await renderAssistant(({ body }) =>
    body.text === 'quiet bar' ? oneMatch : { ...noMatch, destination: 'Oslo' },
  );
  sendText('quiet bar in Oslo');

  fireEvent.press(await screen.findByRole('button', { name: 'Search everywhere' }));

  expect(await screen.findByText('One creator pick from around the world.')).toBeOnTheScreen();
});

test('no match worldwide offers no wider search', async () => {
  await renderAssistant(noMatch);
  sendText('quiet bar');

  await screen.findByText(/^No creator picks match that yet/);
  expect(screen.queryByRole('button', { name: 'Search everywhere' })).toBeNull();
});

test('a timeout shows a retry message, and Retry gets the answer', async () => {
  await renderAssistant(() => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
  sendText('quiet bar');
  await screen.findByText('This is taking too long. Please try again.');

  mockApi({ [ROUTE]: oneMatch });
  pressButton('Retry');

  expect(await screen.findByText('Café da Praça')).toBeOnTheScreen();
});

test('a question asked offline is answered after reconnecting', async () => {
  const { setOnline } = await renderAssistant(networkFailure);
  setOnline(false);
  sendText('quiet bar');
  await screen.findByText(/^We can’t reach Fondmap/);

  mockApi({ [ROUTE]: oneMatch });
  setOnline(true);

  expect(await screen.findByText('Café da Praça')).toBeOnTheScreen();
});

test('New chat empties the thread', async () => {
  await renderAssistant(oneMatch);
  sendText('quiet bar');
  await screen.findByText('Café da Praça');

  pressButton('New chat');

  expect(screen.getByText('What are you in the mood for?')).toBeOnTheScreen();
});
