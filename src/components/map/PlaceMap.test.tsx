import { fireEvent, screen } from '@testing-library/react-native';
import { act, createRef } from 'react';

import { layOutMap } from '../../../test/layOutMap';
import { renderWithProviders } from '../../../test/render';
import { PlaceMap } from './PlaceMap';

const CENTER = { lat: 41.14, lng: -8.61 };

function buildPins(count, lngStep) {
  return Array.from({ length: count }, (_, index) => ({
    id: `pin-${index}`,
    name: `Place ${index}`,
    lat: CENTER.lat,
    lng: CENTER.lng + index * lngStep,
  }));
}

async function renderMap(props, zoom = 8) {
  renderWithProviders(<PlaceMap initialCamera={{ center: CENTER, zoom }} {...props} />);
  await layOutMap();
}

const getMarkerLabels = () =>
  screen.getAllByTestId('marker').map((marker) => marker.props.accessibilityLabel);

test('a bubble zooms in until it splits', async () => {
  await renderMap({ points: buildPins(2, 0.001) });
  fireEvent.press(screen.getByLabelText('2 places'));
  expect(getMarkerLabels()).toEqual(['Place 0', 'Place 1']);
});

test('a bubble of identical coordinates opens a list', async () => {
  const points = buildPins(32, 0);
  const onPinPress = jest.fn();
  await renderMap({ points, onPinPress });
  fireEvent.press(screen.getByLabelText('32 places'));
  fireEvent.press(await screen.findByText('Place 3'));
  expect(onPinPress).toHaveBeenCalledWith(points[3]);
});

test('a server cluster of identical coordinates zooms to the tiles that list its places', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ points: [{ ...CENTER, count: 90, spreadDegrees: 0 }], onViewportChange });
  fireEvent.press(screen.getByLabelText('90 places'));
  expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 15.5 }));
});

test('a bubble counts pins and server clusters together', async () => {
  await renderMap({ points: [{ ...CENTER, count: 90, spreadDegrees: 0.01 }, ...buildPins(2, 0)] });
  expect(getMarkerLabels()).toEqual(['92 places']);
});

test('draws only the markers near the viewport', async () => {
  await renderMap({ points: buildPins(5000, 0.01) }, 15);
  expect(getMarkerLabels()).toEqual(['Place 0', 'Place 1']);
});

test('starts fitted to pins on both sides of the antimeridian', async () => {
  const points = [
    { id: 'west', name: 'West', lat: -16.8, lng: 179.9 },
    { id: 'east', name: 'East', lat: -16.8, lng: -179.9 },
  ];
  await renderMap({ points, initialCamera: undefined });
  expect(getMarkerLabels()).toEqual(['West', 'East']);
});

test('revealPin takes a pin out of its bubble', async () => {
  const ref = createRef();
  const points = buildPins(3, 0.002);
  await renderMap({ ref, points });
  act(() => ref.current.revealPin(points[1]));
  expect(screen.getByLabelText('Place 1')).toBeOnTheScreen();
});

test('revealPin zooms to the tiles that list a pin of a server cluster', async () => {
  const ref = createRef();
  const onViewportChange = jest.fn();
  const points = [{ ...CENTER, count: 90, spreadDegrees: 0.01 }];
  await renderMap({ ref, points, onViewportChange });
  act(() => ref.current.revealPin(buildPins(2, 0.01)[1]));
  expect(onViewportChange).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 15.5 }));
});

test.each(['press', 'markerDragEnd'])('a %s event moves the draft pin', async (eventName) => {
  const onDraftPinChange = jest.fn();
  await renderMap({ points: [], draftPin: CENTER, onDraftPinChange });
  fireEvent(screen.getByTestId('map'), eventName, { lat: 1, lng: 2 });
  expect(onDraftPinChange).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
