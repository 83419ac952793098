import { fireEvent, screen } from '@testing-library/react-native';

/** Sends the event of the native pager settling on its child at `position`. */
export function selectSlot(position: number) {
  fireEvent(screen.getByTestId('native-pager'), 'pageSelected', { nativeEvent: { position } });
}

export function setScrollState(pageScrollState: 'idle' | 'dragging' | 'settling') {
  fireEvent(screen.getByTestId('native-pager'), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState },
  });
}
