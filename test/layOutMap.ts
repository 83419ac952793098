import { fireEvent, screen } from '@testing-library/react-native';

/** Gives the `PlaceMap` on screen a phone's size; it draws nothing until it has one. */
export async function layOutMap() {
  const frame = await screen.findByTestId('place-map', { includeHiddenElements: true });
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
}
