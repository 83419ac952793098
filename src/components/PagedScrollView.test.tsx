import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nManager, View } from 'react-native';

import { PagedScrollView } from './PagedScrollView';

afterEach(() => jest.restoreAllMocks());

test.each([
  { isRTL: false, offset: 300 },
  { isRTL: true, offset: 600 },
])('offset $offset is the second of four pages when isRTL is $isRTL', ({ isRTL, offset }) => {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL });
  const onPageChange = jest.fn();
  render(
    <PagedScrollView testID="pager" pageWidth={300} onPageChange={onPageChange}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} />
      ))}
    </PagedScrollView>,
  );
  fireEvent.scroll(screen.getByTestId('pager'), {
    nativeEvent: {
      contentOffset: { x: offset },
      contentSize: { width: 1200 },
      layoutMeasurement: { width: 300 },
    },
  });
  expect(onPageChange.mock.calls).toEqual([[1]]);
});
