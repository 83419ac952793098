import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/builders';
import { createErrorReply, getRequests, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { requestApi } from '../../api';
import { Button } from '../../components/ui';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { extractCode } from '../../components/CodeField';
import { SignInScreen } from './SignInScreen';

const session = { token: 'new-token', user: buildAccount(), isNewUser: false };

function GuardedScreen() {
  const requireAccount = useRequireAccount();
  return (
    <Button label="Start" onPress={() => requireAccount(() => requestApi('get', '/health'))} />
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openSignIn(replies = {}) {
  mockApi({
    'POST /auth/codes': null,
    'POST /auth/sessions': session,
    'GET /health': null,
    ...replies,
  });
  const result = renderScreen(GuardedScreen, { screens: { SignIn: SignInScreen } });
  pressButton('Start');
  return result;
}

function requestCode(email = 'dana@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  pressButton('Email me a code');
}

async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

function waitForResumedAction() {
  return waitFor(() => expect(getRequests('GET /health')).toHaveLength(1));
}

test('a code signs in and resumes the action with the new token', async () => {
  const { services } = openSignIn();

  requestCode();
  await enterCode();
  await waitForResumedAction();

  expect(getRequests('GET /health')[0].authorization).toBe('Bearer new-token');
  expect(await services.tokenStore.readToken()).toBe('new-token');
});

test('closing the screen drops the action', async () => {
  openSignIn();
  pressButton('Close');
  await screen.findByRole('button', { name: 'Start' });
  expect(getRequests('GET /health')).toEqual([]);
});

test('a new user gives a name before the action resumes', async () => {
  openSignIn({ 'POST /auth/sessions': { ...session, isNewUser: true }, 'PATCH /me': session.user });
  requestCode();
  await enterCode();

  fireEvent.changeText(await screen.findByLabelText('Name'), ' Dana ');
  pressButton('Continue');
  await waitForResumedAction();

  expect(getRequests('PATCH /me')[0].body).toEqual({ displayName: 'Dana' });
});

test('a password signs in', async () => {
  openSignIn();

  pressButton('Use a password');
  fireEvent.changeText(screen.getByLabelText('Email'), 'dana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), ' spaces count ');
  pressButton('Sign in');
  await waitForResumedAction();

  expect(getRequests('POST /auth/sessions')[0].body).toEqual({
    email: 'dana@example.com',
    password: ' spaces count ',
  });
});

test('an address pasted with spaces and direction marks is cleaned', async () => {
  openSignIn();
  requestCode('\u202a dana@example.com\u200f ');
  await screen.findByLabelText('Six-digit code');
  expect(getRequests('POST /auth/codes')[0].body).toEqual({
    email: 'dana@example.com',
    language: 'en',
  });
});

test('a malformed address is refused without a request', async () => {
  openSignIn();
  requestCode('dana@');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(getRequests('POST /auth/codes')).toEqual([]);
});

test('a failure to send the code keeps the address', async () => {
  openSignIn({ 'POST /auth/codes': createErrorReply(429, 'too_many_codes') });
  requestCode();
  expect(await screen.findByText(/^We’ve sent several codes already/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
});

test('a wrong code is explained and starts no session', async () => {
  const { services } = openSignIn({ 'POST /auth/sessions': createErrorReply(401, 'invalid_code') });
  requestCode();
  await enterCode();

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(await services.tokenStore.readToken()).toBeNull();
});

test.each([
  ['123 456', '123456'],
  ['123-456\n', '123456'],
  ['Valid for 10 minutes: 004217.', '004217'],
  ['1234567', '123456'],
  ['12a', '12'],
])('the text %j gives the code %s', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
