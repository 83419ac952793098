import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildAccount, buildMapDetail } from '../../../test/builders';
import { createFakeLocation } from '../../../test/fakeServices';
import { pressButton } from '../../../test/interactions';
import { openTestLibrary } from '../../../test/libraryFixtures';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen, TEST_TOKEN } from '../../../test/render';
import { loadAppearancePreference } from '../../contexts/AppearanceContext';
import { loadSession } from '../../offline/sessionStorage';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';

const user = buildAccount();
const screens = {
  EditProfile: EditProfileScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};

async function confirmDialog(name) {
  fireEvent.press(
    within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name }),
  );
}

function renderProfile() {
  return renderScreen(ProfileScreen, { user, screens });
}

test('a guest is offered sign-in and no account settings', async () => {
  const { navigate } = renderScreen(ProfileScreen);

  await pressButton('Sign in');

  expect(navigate).toHaveBeenCalledWith('SignIn', undefined);
  expect(screen.queryByText('Delete account')).toBeNull();
});

test('the chosen appearance is stored', async () => {
  renderScreen(ProfileScreen);
  fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));
  await waitFor(async () => expect(await loadAppearancePreference()).toBe('dark'));
});

test('the Location row explains the permission and turns it on', async () => {
  renderScreen(ProfileScreen, { services: { location: createFakeLocation('undetermined') } });

  await pressButton(/^Location, .*Off$/);
  await confirmDialog('Use my location');

  expect(await screen.findByRole('button', { name: /^Location, .*On$/ })).toBeOnTheScreen();
});

test('the export is offered as a file', async () => {
  mockApi({ 'GET /me/export': { account: user } });
  const { services } = renderProfile();

  await pressButton(/^Export my data/);

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  expect(JSON.parse(services.shareFile.mock.calls[0][0].text)).toEqual({ account: user });
});

describe('editing the profile', () => {
  async function typeName(name) {
    renderProfile();
    await pressButton('Edit profile');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  test('a saved name shows on Profile', async () => {
    mockApi({ 'PATCH /me': ({ body }) => ({ ...user, ...body }) });
    await typeName('Dana Cohen');
    await pressButton('Save');
    expect(await screen.findByRole('header', { name: 'Dana Cohen' })).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    mockApi({ 'PATCH /me': networkFailure });
    await typeName('Dana Cohen');
    await pressButton('Save');

    expect(await screen.findByText(/^We can’t reach Fondmap/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Cohen');
  });

  test('leaving with unsaved text asks first', async () => {
    await typeName('Dana Cohen');
    await pressButton('Back');
    await confirmDialog('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Cohen');
  });
});

describe('setting a password', () => {
  async function requestCode(password) {
    renderProfile();
    await pressButton('Set a password');
    fireEvent.changeText(screen.getByLabelText('New password'), password);
    await pressButton('Email me a code');
  }

  async function saveWithCode(code) {
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
    await pressButton('Save');
  }

  test('a short password is refused without a request', async () => {
    await requestCode('🔑🔑🔑🔑');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 8 to 128 characters.');
    expect(getRequests('POST /auth/codes')).toEqual([]);
  });

  test('the password is sent with the mailed code', async () => {
    mockApi({ 'POST /auth/codes': null, 'PUT /me/password': user });
    await requestCode('correct horse');
    await saveWithCode('123456');

    await screen.findByText('Password saved');
    expect(getRequests('PUT /me/password')[0].body).toEqual({
      password: 'correct horse',
      code: '123456',
    });
  });

  test('a wrong code keeps the typed password', async () => {
    mockApi({
      'POST /auth/codes': null,
      'PUT /me/password': createErrorReply(403, 'invalid_code'),
    });
    await requestCode('correct horse');
    await saveWithCode('000000');

    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse');
  });
});

describe('signing out', () => {
  async function signOut() {
    const result = renderProfile();
    await pressButton('Sign out');
    await confirmDialog('Sign out');
    await screen.findByText('You’re signed out');
    return result;
  }

  test('the phone forgets the account even when the server is unreachable', async () => {
    const { services } = await signOut();
    expect(await loadSession(services.tokenStore)).toEqual({ account: null, token: null });
  });

  test('exported files are deleted', async () => {
    const { services } = await signOut();
    await waitFor(() => expect(services.deleteSharedFiles).toHaveBeenCalled());
  });

  async function queueSave() {
    const { library } = await openTestLibrary(AsyncStorage, user.id);
    await library.saveMap(buildMapDetail(), null);
    library.close();
  }

  test('a change that has not synced is named in the warning', async () => {
    await queueSave();
    renderProfile();
    await screen.findByLabelText('1 Saved map');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  test('no stored key of the account remains', async () => {
    await queueSave();
    renderProfile();
    await screen.findByLabelText('1 Saved map');

    await pressButton('Sign out');
    await confirmDialog('Sign out anyway');
    await screen.findByText('You’re signed out');

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id))).toEqual([]);
  });

  test('the server is asked to revoke the token', async () => {
    await signOut();
    expect(getRequests('DELETE /auth/sessions/current')).toMatchObject([
      { authorization: `Bearer ${TEST_TOKEN}` },
    ]);
  });

  test('an offline sign-out revokes the token when the connection returns', async () => {
    const { setOnline } = renderScreen(ProfileScreen, { user, screens, isOnline: false });
    await pressButton('Sign out');
    await confirmDialog('Sign out');
    await screen.findByText('You’re signed out');
    expect(getRequests('DELETE /auth/sessions/current')).toEqual([]);

    setOnline(true);

    await waitFor(() => expect(getRequests('DELETE /auth/sessions/current')).toHaveLength(1));
  });
});

describe('deleting the account', () => {
  async function deleteAccount(reply) {
    mockApi({ 'DELETE /me': reply });
    const result = renderProfile();
    await pressButton('Delete account');
    await screen.findByRole('button', { name: 'Delete my account', disabled: false });
    await pressButton('Delete my account');
    await confirmDialog('Delete');
    return result;
  }

  test('unspent credits are named first', async () => {
    const resetsAt = new Date(Date.now() + 3_600_000).toISOString();
    mockApi({ 'GET /forwards/quota': { packBalance: 7, resetsAt } });
    renderProfile();
    await pressButton('Delete account');
    expect(await screen.findByText(/^You have 7 unused forwards/)).toBeOnTheScreen();
  });

  test('success returns to a guest’s Profile', async () => {
    await deleteAccount(null);
    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a failure keeps the session', async () => {
    const { services } = await deleteAccount(createErrorReply(500, 'internal_error'));
    await screen.findByText(/^Fondmap is having trouble/);
    expect(await services.tokenStore.readToken()).toBe(TEST_TOKEN);
  });
});
