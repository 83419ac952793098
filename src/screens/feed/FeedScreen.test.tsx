import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildAccount, buildMedia, buildUserSummary } from '../../../test/builders';
import { createFakeLocation } from '../../../test/fakeServices';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { selectSlot } from '../../../test/pagerEvents';
import { renderScreen } from '../../../test/render';
import { buildPage, buildPlaceDetail } from '../../../test/socialBuilders';
import { MAX_SLOT_COUNT } from '../../services/pager/NativePager';
import { FeedScreen } from './FeedScreen';

/** The players that have been created and not released. */
const mockPlayers = new Set();

jest.mock('expo-video', () => {
  const { useEffect, useState } = jest.requireActual('react');
  function createPlayer(url, configurePlayer) {
    const player = {
      url,
      isPlaying: false,
      play: () => (player.isPlaying = true),
      pause: () => (player.isPlaying = false),
      addListener(_name, listener) {
        player.emitStatus = (status) => listener({ status });
        return { remove() {} };
      },
    };
    configurePlayer(player);
    return player;
  }
  return {
    VideoView: 'VideoView',
    useVideoPlayer(url, configurePlayer) {
      const [player] = useState(() => createPlayer(url, configurePlayer));
      useEffect(() => {
        mockPlayers.add(player);
        return () => mockPlayers.delete(player);
      }, [player]);
      return player;
    },
  };
});

const getPlayingPlayers = () => [...mockPlayers].filter(({ isPlaying }) => isPlaying);
const getVisiblePage = () => within(screen.getByTestId('feed-page'));

function buildVideoPlaces(startIndex, count) {
  return Array.from({ length: count }, (_, offset) => {
    const index = startIndex + offset;
    const media = [buildMedia({ kind: 'video', url: `video-${index}` })];
    return buildPlaceDetail({ id: `place-${index}`, name: `Place ${index}`, media });
  });
}

function renderFeed({ permission = 'granted', ...options } = {}) {
  const services = { location: createFakeLocation(permission), ...options.services };
  return renderScreen(FeedScreen, { ...options, services });
}

async function renderPlaces(places, options) {
  mockApi({ 'GET /feed': buildPage(places) });
  const result = renderFeed(options);
  await screen.findByTestId('feed-page');
  return result;
}

describe('modes', () => {
  test('Near me sends the rounded position', async () => {
    await renderPlaces([buildPlaceDetail()]);
    expect(getRequests('GET /feed')[0].query).toEqual({ lat: 41.147, lng: -8.611 });
  });

  test('Worldwide sends no position', async () => {
    await renderPlaces([buildPlaceDetail()]);
    fireEvent.press(screen.getByText('Worldwide'));
    await screen.findByTestId('feed-page');
    expect(getRequests('GET /feed').at(-1).query).toEqual({});
  });

  test('Near me without location switches to Worldwide with a notice', async () => {
    await renderPlaces([buildPlaceDetail()], { permission: 'denied' });
    expect(screen.getByLabelText('Worldwide')).toBeSelected();
    expect(screen.getByText(/you’re seeing places worldwide/)).toBeOnTheScreen();
  });

  test('allowing location from the notice returns to Near me', async () => {
    await renderPlaces([buildPlaceDetail()], { permission: 'denied' });
    fireEvent.press(screen.getByText('Allow location'));
    await waitFor(() => expect(getRequests('GET /feed').at(-1).query.lat).toBe(41.147));
    expect(screen.getByLabelText('Near me')).toBeSelected();
  });
});

describe('states', () => {
  test('an empty Near me offers Worldwide', async () => {
    mockApi({ 'GET /feed': buildPage([]) });
    renderFeed();
    fireEvent.press(await screen.findByText('See places worldwide'));
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('the offline state loads on Retry', async () => {
    renderFeed();
    const retryButton = await screen.findByText('Retry');
    mockApi({ 'GET /feed': buildPage([buildPlaceDetail()]) });
    fireEvent.press(retryButton);
    expect(await screen.findByText('Café da Praça')).toBeOnTheScreen();
  });

  test('the last place is followed by the end page', async () => {
    await renderPlaces([buildPlaceDetail()]);
    selectSlot(1);
    expect(screen.getByText('That’s everything nearby')).toBeOnTheScreen();
  });

  test('a failed next page is retried in place', async () => {
    const firstPage = buildPage(buildVideoPlaces(0, 1), 'next');
    mockApi({ 'GET /feed': ({ query }) => (query.cursor ? networkFailure : firstPage) });
    renderFeed();
    const retryButton = await screen.findByText('Retry');
    selectSlot(1);
    mockApi({ 'GET /feed': buildPage(buildVideoPlaces(1, 2)) });
    fireEvent.press(retryButton);
    await waitFor(() => expect(getVisiblePage().getByText('Place 1')).toBeOnTheScreen());
  });

  test('a video that failed offline plays again on reconnecting', async () => {
    const { setOnline } = await renderPlaces(buildVideoPlaces(0, 1), { isOnline: false });
    act(() => getPlayingPlayers()[0].emitStatus('error'));
    setOnline(true);
    expect(getPlayingPlayers()).toHaveLength(1);
  });

  test('a video that fails says so', async () => {
    await renderPlaces(buildVideoPlaces(0, 1));
    act(() => getPlayingPlayers()[0].emitStatus('error'));
    expect(screen.getByText('This video can’t play right now.')).toBeOnTheScreen();
  });
});

describe('video', () => {
  test('only the visible page plays, muted', async () => {
    await renderPlaces(buildVideoPlaces(0, 4));
    selectSlot(1);
    expect(getPlayingPlayers()).toMatchObject([{ url: 'video-1', muted: true }]);
  });

  test('the mute choice holds across pages', async () => {
    await renderPlaces(buildVideoPlaces(0, 4));
    fireEvent.press(screen.getByLabelText('Turn sound on'));
    selectSlot(3);
    expect(getPlayingPlayers()).toMatchObject([{ url: 'video-3', muted: false }]);
  });

  test('stops when another screen opens', async () => {
    await renderPlaces(buildVideoPlaces(0, 2), { screens: { MapDetail: () => null } });
    fireEvent.press(screen.getByLabelText(/^Open map/));
    expect(getPlayingPlayers()).toEqual([]);
  });

  test('stops when the app goes to the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    addListener.mockClear();
    await renderPlaces(buildVideoPlaces(0, 2));
    const { currentState } = AppState;
    AppState.currentState = 'background';
    act(() => addListener.mock.calls.forEach(([, listener]) => listener('background')));
    AppState.currentState = currentState;
    expect(getPlayingPlayers()).toEqual([]);
  });
});

test('500 swipes show every place in order with at most three pages and three players', async () => {
  mockApi({
    'GET /feed': ({ query: { cursor = '0' } }) =>
      buildPage(buildVideoPlaces(Number(cursor), 10), String(Number(cursor) + 10)),
  });
  renderFeed();
  let nativePager = await screen.findByTestId('native-pager');
  let slot = 0;

  for (let index = 1; index <= 500; index++) {
    if (index % 10 === 0) await screen.findByText(`Place ${index}`, { hidden: true });
    selectSlot(++slot);
    if (screen.getByTestId('native-pager') !== nativePager) {
      nativePager = screen.getByTestId('native-pager');
      slot = nativePager.props.initialPage;
    }
    expect(getPlayingPlayers()).toMatchObject([{ url: `video-${index}` }]);
    expect(mockPlayers.size).toBeLessThanOrEqual(3);
  }

  expect(screen.getAllByTestId(/^feed-(page|neighbour)$/, { hidden: true })).toHaveLength(3);
  expect(screen.getAllByTestId('pager-slot').length).toBeLessThanOrEqual(MAX_SLOT_COUNT);
}, 900_000);

describe('actions', () => {
  const user = buildAccount();

  test('a like shows before the server replies', async () => {
    mockApi({ 'PUT /places/place-1/like': () => new Promise(() => {}) });
    await renderPlaces([buildPlaceDetail({ likeCount: 4 })], { user });
    fireEvent.press(screen.getByLabelText('Like, 4 likes'));
    expect(await screen.findByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
  });

  test('a like and an unlike that both fail leave the place as it was', async () => {
    let failLike;
    mockApi({ 'PUT /places/place-1/like': () => new Promise((resolve) => (failLike = resolve)) });
    await renderPlaces([buildPlaceDetail({ likeCount: 4 })], { user });
    fireEvent.press(screen.getByLabelText('Like, 4 likes'));
    fireEvent.press(await screen.findByLabelText('Unlike, 5 likes'));
    await act(async () => failLike(createErrorReply(500, 'internal')));
    await screen.findByText(/We can’t reach Fondmap/);
    expect(screen.getByLabelText('Like, 4 likes')).toBeOnTheScreen();
  });

  test('a double press on the photo likes the place', async () => {
    mockApi({ 'PUT /places/place-1/like': null });
    await renderPlaces([buildPlaceDetail()], { user });
    const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    fireEvent.press(screen.getByTestId('feed-media-surface'));
    fireEvent.press(screen.getByTestId('feed-media-surface'));
    frozenClock.mockRestore();
    expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  test('a guest who likes is asked to sign in', async () => {
    const { navigate } = await renderPlaces([buildPlaceDetail()]);
    fireEvent.press(screen.getByLabelText('Like, 0 likes'));
    expect(navigate).toHaveBeenCalledWith('SignIn', undefined);
  });

  test('a follow applies to the creator’s other pages', async () => {
    mockApi({ 'PUT /users/creator-1/follow': null });
    await renderPlaces(buildVideoPlaces(0, 4), { user });
    fireEvent.press(screen.getByText('Follow'));
    await screen.findByText('Following');
    selectSlot(3);
    expect(getVisiblePage().getByText('Following')).toBeOnTheScreen();
  });

  test('a block moves on to the next creator’s place', async () => {
    const creator = buildUserSummary({ id: 'creator-2' });
    const otherPlace = buildPlaceDetail({ id: 'other', name: 'Other place', creator });
    mockApi({ 'PUT /users/creator-1/block': null });
    await renderPlaces([...buildVideoPlaces(0, 3), otherPlace], { user });
    selectSlot(1);
    fireEvent.press(screen.getByLabelText('More about this place'));
    fireEvent.press(await screen.findByText('Block Inês Moura'));
    fireEvent.press(await screen.findByText('Block'));
    await screen.findByText('Inês Moura is blocked');
    expect(getVisiblePage().getByText('Other place')).toBeOnTheScreen();
  });

  test('Share offers the page of the place’s map', async () => {
    const shareLink = jest.fn(async () => {});
    await renderPlaces([buildPlaceDetail()], { services: { shareLink } });
    fireEvent.press(screen.getByText('Share'));
    expect(shareLink.mock.calls[0][0].url).toMatch(/\/maps\/map-1\/page$/);
  });
});
