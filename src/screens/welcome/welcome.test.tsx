import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount, buildMapDetail } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/interactions';
import { mockApi } from '../../../test/mockApi';
import { App } from '../../App';
import { saveSession } from '../../offline/sessionStorage';

// expo-video has no Jest mock, and these tests play no video.
jest.mock('expo-video', () => ({}));

const SHARE_URL = 'fondmap://m/AbC123';
const MAP_TITLE = 'Slow mornings in Porto';

// Keeps the cache's garbage collection timers from outliving the tests.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launchApp(services = createFakeServices()) {
  mockApi({ 'GET /shared/AbC123': buildMapDetail() });
  render(<App services={services} />);
}

const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

test('the last step leads to Explore', async () => {
  launchApp();
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start exploring');
  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('a skipped welcome does not return at the next launch', async () => {
  launchApp();
  await pressButton('Skip');
  await findSelectedTab('Explore');
  screen.unmount();

  launchApp();

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('a restored account gets no welcome', async () => {
  const services = createFakeServices();
  await saveSession(services.tokenStore, { account: buildAccount(), token: 'token-1' });
  launchApp(services);
  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});

test('a link to a tab opens that tab at the first launch', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('fondmap://saved');
  launchApp();
  expect(await findSelectedTab('Saved')).toBeOnTheScreen();
});

test('a share opens its screen at the first launch', async () => {
  function deliverShare(listener) {
    listener(SHARE_URL);
    return () => {};
  }
  launchApp(createFakeServices({ incomingShares: { subscribe: deliverShare } }));
  expect(await screen.findByText(MAP_TITLE)).toBeOnTheScreen();
});

test('a link that arrives during the welcome ends it', async () => {
  Linking.addEventListener.mockClear();
  launchApp();
  await screen.findByText('Maps made by people');

  act(() =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: SHARE_URL })),
  );
  await screen.findByText(MAP_TITLE);
  await pressButton('Back');

  expect(await findSelectedTab('Explore')).toBeOnTheScreen();
});
