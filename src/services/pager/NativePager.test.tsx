import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { selectSlot, setScrollState } from '../../../test/pagerEvents';
import { MAX_SLOT_COUNT, NativePager } from './NativePager';

const onIndexChange = jest.fn();

function createPager(pageCount, initialIndex = 0) {
  return (
    <NativePager
      pageCount={pageCount}
      initialIndex={initialIndex}
      renderPage={(index) => <Text>{`page ${index}`}</Text>}
      onIndexChange={onIndexChange}
    />
  );
}

const getSlots = () => screen.getAllByTestId('pager-slot');
const getNativeProps = () => screen.getByTestId('native-pager').props;

test('pages vertically', () => {
  render(createPager(3));
  expect(getNativeProps().orientation).toBe('vertical');
});

test('reports the selected page', () => {
  render(createPager(3));
  selectSlot(2);
  expect(onIndexChange).toHaveBeenLastCalledWith(2);
});

test('opens on the initial page, with a bounded number of native views', () => {
  render(createPager(1000, 700));
  expect(getSlots()).toHaveLength(MAX_SLOT_COUNT);
  expect(getSlots()[getNativeProps().initialPage]).toHaveTextContent('page 700');
});

test('adds new pages only when the swipe has ended', () => {
  render(createPager(3));
  setScrollState('dragging');
  screen.rerender(createPager(13));
  expect(getSlots()).toHaveLength(3);

  setScrollState('idle');
  expect(getSlots()).toHaveLength(13);
});

test('stays on its page when the window moves forward', () => {
  render(createPager(1000));
  selectSlot(MAX_SLOT_COUNT - 1);
  expect(getSlots()[getNativeProps().initialPage]).toHaveTextContent('page 99');

  selectSlot(getNativeProps().initialPage + 1);
  expect(onIndexChange).toHaveBeenLastCalledWith(100);
});

test('moves the window back to reach earlier pages', () => {
  render(createPager(1000, 60));
  expect(screen.queryByText('page 0')).toBeNull();

  selectSlot(1);
  expect(getSlots()[0]).toHaveTextContent('page 0');
  expect(getSlots()[getNativeProps().initialPage]).toHaveTextContent('page 11');
});
