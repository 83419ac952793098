import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';

import { buildAccount } from '../../test/builders';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../test/mockApi';
import { renderWithProviders, TEST_TOKEN } from '../../test/render';
import { requestApi } from '../api';
import { Text } from '../components/ui';
import { useSession } from './SessionContext';

const user = buildAccount();
const otherUser = buildAccount({ id: 'user-2' });
const unauthorized = createErrorReply(401, 'unauthorized');
const session = createRef();

function PrivateMap({ sessionRef }) {
  const currentSession = useSession();
  useImperativeHandle(sessionRef, () => currentSession);
  const { data } = useQuery({
    queryKey: ['privateMap'],
    queryFn: () => requestApi('get', '/maps/{id}', { path: { id: 'private' } }),
  });
  return <Text>{data?.title ?? 'No data'}</Text>;
}

async function renderSignedIn() {
  mockApi({ 'GET /maps/private': { title: 'Honeymoon' } });
  const result = renderWithProviders(<PrivateMap sessionRef={session} />, { user });
  await screen.findByText('Honeymoon');
  return result;
}

test('the first request carries the stored token', async () => {
  await renderSignedIn();
  expect(getRequests('GET /maps/private')[0].authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test('a 401 expires the session, keeps its account and asks for sign-in', async () => {
  const { services } = await renderSignedIn();
  mockApi({ 'GET /me': unauthorized });

  await act(() => requestApi('get', '/me').catch(() => undefined));

  expect(session.current).toMatchObject({ status: 'expired', user: null, account: user });
  expect(await services.tokenStore.readToken()).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  ['a network failure', networkFailure],
  ['a server error', createErrorReply(503, 'unavailable')],
])('%s leaves the user signed in', async (_name, reply) => {
  await renderSignedIn();
  mockApi({ 'GET /me': reply });

  await act(() => requestApi('get', '/me').catch(() => undefined));

  expect(session.current.status).toBe('signedIn');
});

test('a late 401 for the previous token does not expire the new session', async () => {
  await renderSignedIn();
  let sendReply;
  mockApi({ 'GET /health': () => new Promise((resolve) => (sendReply = resolve)) });
  const lateRequest = requestApi('get', '/health').catch(() => undefined);
  await act(() => session.current.startSession('new-token', user));

  sendReply(unauthorized);
  await act(() => lateRequest);

  expect(session.current.status).toBe('signedIn');
});

test.each([
  ['sign-out', () => session.current.endSession()],
  ['another account’s sign-in', () => session.current.startSession('other-token', otherUser)],
])('cached replies do not survive %s', async (_name, changeSession) => {
  await renderSignedIn();
  mockApi({ 'GET /maps/private': networkFailure });

  await act(changeSession);

  expect(await screen.findByText('No data')).toBeOnTheScreen();
});

test('the stored account is refreshed from the server', async () => {
  mockApi({ 'GET /me': { ...user, displayName: 'Renamed elsewhere' } });
  await renderSignedIn();
  await waitFor(() => expect(session.current.user.displayName).toBe('Renamed elsewhere'));
});
