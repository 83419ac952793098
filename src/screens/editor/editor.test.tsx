import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildMapDetail, buildPlace } from '../../../test/builders';
import { pressButton } from '../../../test/interactions';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { MapEditorScreen } from './MapEditorScreen';
import { MapFormScreen } from './MapFormScreen';

const user = buildAccount();
const places = [
  buildPlace({ id: 'place-1', name: 'First' }),
  buildPlace({ id: 'place-2', name: 'Second' }),
];
const map = buildMapDetail({ id: 'map-1', ownerId: user.id, visibility: 'private', places });

function renderEditor(overrides = {}, account = user) {
  mockApi({ 'GET /maps/map-1': { ...map, ...overrides } });
  return renderScreen(MapEditorScreen, { params: { mapId: 'map-1' }, user: account });
}

async function performAction(placeName, actionName) {
  const row = await screen.findByRole('button', { name: `Edit ${placeName}` });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Map Editor', () => {
  test('a screen reader’s action reorders the places', async () => {
    mockApi({ 'PUT /maps/map-1/place-order': null });
    renderEditor();
    await performAction('First', 'Move down');

    await waitFor(() =>
      expect(getRequests('PUT /maps/map-1/place-order')).toMatchObject([
        { body: { placeIds: ['place-2', 'place-1'] } },
      ]),
    );
  });

  test('a place comes back when its deletion fails', async () => {
    renderEditor();
    await performAction('First', 'Delete place');

    expect(await screen.findByText(/We can’t reach Fondmap/)).toBeOnTheScreen();
    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  test('another user’s map cannot be edited', async () => {
    renderEditor({ ownerId: 'other-user' });

    expect(await screen.findByText('Map not available')).toBeOnTheScreen();
  });

  test('Send link hands the secret link to the system share sheet', async () => {
    const shareUrl = 'https://example.com/m/token';
    const { services } = renderEditor({ visibility: 'shared', shareUrl });
    await pressButton('Share');
    await pressButton('Send link');

    await waitFor(() =>
      expect(services.shareLink).toHaveBeenCalledWith({ title: map.title, url: shareUrl }),
    );
  });

  test('publishing leads to the first place without a note', async () => {
    const { navigate } = renderEditor(
      { places: [places[0], { ...places[1], note: '' }] },
      { ...user, isCreator: true },
    );
    await pressButton('Share');
    fireEvent.press(await screen.findByRole('radio', { name: /^Public/ }));
    await pressButton('Write the note');

    await waitFor(() =>
      expect(navigate).toHaveBeenCalledWith('PlaceForm', { mapId: 'map-1', placeId: 'place-2' }),
    );
  });
});

describe('map form', () => {
  async function typeTitle(title, params) {
    const result = renderScreen(MapFormScreen, { user, params });
    fireEvent.changeText(await screen.findByLabelText('Title'), title);
    return result;
  }

  test('a title over the limit stays in the form with the limit named', async () => {
    await typeTitle('a'.repeat(81));
    await pressButton('Create map');

    expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('81/80')).toBeOnTheScreen();
  });

  test('a draft is restored after a restart', async () => {
    (await typeTitle('Lisbon Cafés')).unmount();
    renderScreen(MapFormScreen, { user });

    expect(await screen.findByDisplayValue('Lisbon Cafés')).toBeOnTheScreen();
  });

  test('a saved form leaves no draft', async () => {
    mockApi({ 'GET /maps/map-1': map, 'PUT /maps/map-1': map });
    const { goBack, unmount } = await typeTitle('Mine', { mapId: 'map-1' });
    await pressButton('Save');
    await waitFor(() => expect(goBack).toHaveBeenCalled());
    unmount();
    renderScreen(MapFormScreen, { user, params: { mapId: 'map-1' } });

    expect(await screen.findByDisplayValue(map.title)).toBeOnTheScreen();
  });

  test('after a conflict the next save carries the draft and the newer version', async () => {
    mockApi({
      'GET /maps/map-1': map,
      'PUT /maps/map-1': createErrorReply(409, 'version_conflict'),
    });
    await typeTitle('Mine', { mapId: 'map-1' });
    mockApi({ 'GET /maps/map-1': { ...map, title: 'Theirs', version: 7 } });
    await pressButton('Save');
    await screen.findByText(/Check it above/);
    mockApi({ 'PUT /maps/map-1': networkFailure });
    await pressButton('Save my version');

    await screen.findByText(/We can’t reach Fondmap/);
    expect(getRequests('PUT /maps/map-1')[1].body).toMatchObject({ title: 'Mine', version: 7 });
  });
});
