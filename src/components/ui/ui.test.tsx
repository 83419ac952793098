import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nManager, PixelRatio } from 'react-native';
import { z } from 'zod';

import { buildMedia } from '../../../test/builders';
import { renderScreen, renderWithProviders } from '../../../test/render';
import { createTextSchema } from '../../utils/validation';
import { ActionMenu, Button, CompactText, Photo, Screen, Sheet, Text, TextField } from '.';

afterEach(() => jest.restoreAllMocks());

describe('Text', () => {
  test.each([
    [1, 1],
    [2, 2],
  ])(
    'at a font scale of %d, single-line text takes up to %d lines',
    async (fontScale, lineCount) => {
      jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
      renderWithProviders(<Text numberOfLines={1}>Café Guarany</Text>);
      expect(await screen.findByText('Café Guarany')).toHaveProp('numberOfLines', lineCount);
    },
  );

  test('text in a compact region grows to 140% at most', async () => {
    renderWithProviders(
      <CompactText>
        <Text>Café Guarany</Text>
      </CompactText>,
    );
    expect(await screen.findByText('Café Guarany')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  test('a Hebrew note runs right to left in the English app', async () => {
    renderWithProviders(
      <Text variant="note" userText>
        שלום Porto
      </Text>,
    );
    expect(await screen.findByText('שלום Porto')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  test('an English note aligns to the end edge of a mirrored layout', async () => {
    jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: true });
    renderWithProviders(
      <Text variant="note" userText>
        Go early
      </Text>,
      { language: 'he' },
    );
    expect(await screen.findByText('Go early')).toHaveStyle({
      writingDirection: 'ltr',
      textAlign: 'right',
    });
  });
});

describe('TextField', () => {
  function TitleForm({ onSubmit }) {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(z.object({ title: createTextSchema(3) })),
      defaultValues: { title: '' },
    });
    return (
      <>
        <TextField control={control} name="title" label="Title" maxCharacters={3} />
        <Button label="Save" onPress={handleSubmit(onSubmit)} />
      </>
    );
  }

  test('an emoji counts as one character', async () => {
    renderWithProviders(<TitleForm onSubmit={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Title'), '🌍🌍');
    expect(await screen.findByText('2/3')).toBeOnTheScreen();
  });

  test('text past the limit is refused and stays in the field', async () => {
    const onSubmit = jest.fn();
    renderWithProviders(<TitleForm onSubmit={onSubmit} />);

    fireEvent.changeText(screen.getByLabelText('Title'), 'Porto');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Use 3 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Porto');
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" loading onPress={onPress} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a photo that fails to load shows the category gradient', async () => {
  renderWithProviders(<Photo media={buildMedia()} category="cafe" />);
  fireEvent(screen.UNSAFE_getByProps({ recyclingKey: 'media-1' }), 'error');
  expect(await screen.findByTestId('photo-fallback')).toBeOnTheScreen();
});

test('a photo that failed offline loads again on reconnecting', async () => {
  const { setOnline } = renderWithProviders(<Photo media={buildMedia()} />, { isOnline: false });
  fireEvent(screen.UNSAFE_getByProps({ recyclingKey: 'media-1' }), 'error');
  await screen.findByTestId('photo-fallback');

  setOnline(true);

  expect(screen.queryByTestId('photo-fallback')).toBeNull();
});

test('a menu closes and runs the selected action', async () => {
  const onClose = jest.fn();
  const onPress = jest.fn();
  renderWithProviders(
    <ActionMenu
      visible
      title="Map"
      onClose={onClose}
      actions={[{ label: 'Report', icon: 'flag', onPress }]}
    />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('Sheet', () => {
  function StackedSheets({ sheetCount }) {
    return (
      <>
        <Text>Screen text</Text>
        <Sheet visible={sheetCount >= 1} title="Comments" onClose={jest.fn()} />
        <Sheet visible={sheetCount >= 2} title="Report" onClose={jest.fn()} />
      </>
    );
  }

  test('an open sheet hides its screen from screen readers', async () => {
    renderWithProviders(<StackedSheets sheetCount={1} />);
    await screen.findByText('Comments');
    expect(screen.queryByText('Screen text')).toBeNull();
  });

  test('a second sheet hides the first from screen readers', async () => {
    renderWithProviders(<StackedSheets sheetCount={1} />);
    screen.rerender(<StackedSheets sheetCount={2} />);
    await screen.findByText('Report');
    expect(screen.queryByText('Comments')).toBeNull();
  });

  test('closing the sheet returns its screen to screen readers', async () => {
    renderWithProviders(<StackedSheets sheetCount={1} />);
    screen.rerender(<StackedSheets sheetCount={0} />);
    expect(await screen.findByText('Screen text')).toBeOnTheScreen();
  });
});

test('a screen shows the offline banner while there is no connection', async () => {
  const { setOnline } = renderScreen(() => <Screen title="Saved" />);
  expect(screen.queryByText('No connection')).toBeNull();
  setOnline(false);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('the back button leaves the screen', async () => {
  const { goBack } = renderScreen(() => <Screen title="Saved" />);
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(goBack).toHaveBeenCalledTimes(1);
});
