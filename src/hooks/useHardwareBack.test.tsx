import { screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { renderWithProviders } from '../../test/render';
import { useHardwareBack } from './useHardwareBack';

function BackListener({ onBack }) {
  useHardwareBack(onBack);
  return <Text>Sheet</Text>;
}

test('a new callback is used without subscribing above later listeners', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWithProviders(<BackListener onBack={jest.fn()} />);
  await screen.findByText('Sheet');
  const listeners = addListener.mock.calls.map(([, listener]) => listener);
  const onBack = jest.fn();

  screen.rerender(<BackListener onBack={onBack} />);
  listeners[0]();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(addListener).toHaveBeenCalledTimes(listeners.length);
});
