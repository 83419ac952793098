import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button of that name and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
