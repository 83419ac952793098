import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';

import { systemIncomingShares } from './incomingShares';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

let payloads: SharePayload[];
let openShareUrl: () => void;

beforeEach(() => {
  payloads = [];
  jest.mocked(getSharedPayloads).mockImplementation(() => payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => void (payloads = []));
  jest.mocked(addEventListener).mockImplementation((_type, handler) => {
    openShareUrl = () => handler({ url: 'fondmap://expo-sharing' });
    return { remove() {} } as ReturnType<typeof addEventListener>;
  });
});

test('delivers the share that launched the app, with its title before its URL', () => {
  payloads = [
    { shareType: 'url', value: 'https://maps.app.goo.gl/a' },
    { shareType: 'text', value: 'Conga' },
  ];
  const listener = jest.fn();
  systemIncomingShares.subscribe(listener);
  expect(listener.mock.calls).toEqual([['Conga\nhttps://maps.app.goo.gl/a']]);
});

test('delivers a share to the running app once', () => {
  const listener = jest.fn();
  systemIncomingShares.subscribe(listener);
  payloads = [{ shareType: 'text', value: 'geo:1,2' }];
  openShareUrl();
  openShareUrl();
  expect(listener.mock.calls).toEqual([['geo:1,2']]);
});
