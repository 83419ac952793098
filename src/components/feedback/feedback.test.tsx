import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { Button, Text } from '../ui';
import { ErrorBoundary, useConfirm, useSnackbar } from '.';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('Undo runs its action and hides the snackbar', async () => {
  const onUndo = jest.fn();
  function RemoveButton() {
    const showSnackbar = useSnackbar();
    return <Button label="Remove" onPress={() => showSnackbar({ message: 'Removed', onUndo })} />;
  }
  renderWithProviders(<RemoveButton />);

  pressButton('Remove');
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('the snackbar lies above an open keyboard', async () => {
  function SaveButton() {
    const showSnackbar = useSnackbar();
    return <Button label="Save" onPress={() => showSnackbar({ message: 'Not saved' })} />;
  }
  renderWithProviders(<SaveButton />);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  pressButton('Save');

  expect(await screen.findByTestId('snackbar')).toHaveStyle({ bottom: 380 });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves the dialog to %s', async (label, expectedAnswer) => {
  const onAnswer = jest.fn();
  function AskButton() {
    const confirm = useConfirm();
    return (
      <Button
        label="Ask"
        onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Delete' }).then(onAnswer)}
      />
    );
  }
  renderWithProviders(<AskButton />);

  pressButton('Ask');
  pressButton(label);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
});

test('Retry mounts a crashed subtree again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  getText.mockImplementation(() => 'Recovered');
  pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
