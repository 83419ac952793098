import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMedia, buildPlace, buildUserSummary } from '../../../test/builders';
import { createErrorReply, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { PlaceScreen } from './PlaceScreen';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove() {} }) };

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(_url, configurePlayer) {
    configurePlayer(mockPlayer);
    return mockPlayer;
  },
}));

const BOOKING = { bookingUrl: 'https://www.example.com/tours?ref=ines', discountText: '10% off' };

async function renderPlace(overrides = {}, params = {}) {
  const place = buildPlace(overrides);
  mockApi({ 'GET /places/place-1': place });
  const result = renderScreen(PlaceScreen, { params: { placeId: place.id, ...params } });
  await screen.findByText(place.name);
  return { ...result, place };
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test('shows the note, the creator, the category and the address', async () => {
  const { place } = await renderPlace();
  for (const text of [place.note, 'Inês Moura', 'Café', place.address]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the byline opens the map with the share token', async () => {
  const { navigate, place } = await renderPlace({}, { shareToken: 'token-1' });
  fireEvent.press(screen.getByText(place.mapTitle));
  expect(navigate).toHaveBeenCalledWith('MapDetail', { mapId: 'map-1', shareToken: 'token-1' });
});

test('a copied place credits and opens its source', async () => {
  const creator = buildUserSummary({ displayName: 'Kenji Sato' });
  const { navigate } = await renderPlace({ credit: { creator, placeId: 'source-1' } });
  fireEvent.press(screen.getByText('Found thanks to Kenji Sato'));
  expect(navigate).toHaveBeenCalledWith('Place', { placeId: 'source-1' });
});

test('a booking link shows its domain, the discount and the commission notice', async () => {
  await renderPlace(BOOKING);
  for (const text of ['example.com', '10% off', 'Inês Moura may earn a commission.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says when the booking link cannot be opened', async () => {
  Linking.openURL.mockRejectedValue(new Error('no browser'));
  await renderPlace(BOOKING);
  fireEvent.press(screen.getByText('example.com'));
  expect(await screen.findByText('We couldn’t open that link.')).toBeOnTheScreen();
});

test('Directions passes only the destination to the chosen app', async () => {
  await renderPlace();
  fireEvent.press(screen.getByText('Directions'));
  fireEvent.press(await screen.findByText('Google Maps'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=41.147000%2C-8.611000',
  );
});

test('a photo opens full screen at its own position', async () => {
  await renderPlace({ media: [buildMedia(), buildMedia({ id: 'media-2' })] });
  fireEvent.press(screen.getByLabelText('View photo 2 of 2'));
  expect(screen.getByLabelText('Next photo')).toBeDisabled();
  expect(screen.getByLabelText('Previous photo')).toBeEnabled();
});

test('a video starts muted', async () => {
  await renderPlace({ media: [buildMedia({ kind: 'video' })] });
  expect(mockPlayer.play).toHaveBeenCalled();
  expect(mockPlayer.muted).toBe(true);
});

test('says when the place is no longer available', async () => {
  mockApi({ 'GET /places/place-1': createErrorReply(404, 'not_found') });
  renderScreen(PlaceScreen, { params: { placeId: 'place-1' } });
  expect(await screen.findByText('Place not available')).toBeOnTheScreen();
});
