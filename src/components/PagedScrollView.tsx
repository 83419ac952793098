import { Children, useRef, type ReactNode } from 'react';
import { I18nManager, ScrollView, View, type NativeScrollEvent } from 'react-native';

interface PagedScrollViewProps {
  /** One child for each page. */
  children: ReactNode;
  pageWidth: number;
  /** Space after the last page, which lets a narrow page scroll to the start edge. */
  endInset?: number;
  onPageChange(index: number): void;
  testID?: string;
}

/** A right-to-left native scroll view starts at its largest offset. */
function getDistanceFromStart({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent) {
  return I18nManager.getConstants().isRTL
    ? contentSize.width - layoutMeasurement.width - contentOffset.x
    : Math.abs(contentOffset.x);
}

/** A short horizontal carousel. It is a ScrollView because a horizontal FlashList fails in RTL. */
export function PagedScrollView(props: PagedScrollViewProps) {
  const { children, pageWidth, endInset = 0, onPageChange, testID } = props;
  const pageIndexRef = useRef(0);
  const lastIndex = Children.count(children) - 1;

  function updatePageIndex(event: NativeScrollEvent) {
    const nearestIndex = Math.round(getDistanceFromStart(event) / pageWidth);
    const index = Math.max(0, Math.min(lastIndex, nearestIndex));
    if (index !== pageIndexRef.current) onPageChange(index);
    pageIndexRef.current = index;
  }

  return (
    <ScrollView
      testID={testID}
      horizontal
      pagingEnabled
      snapToInterval={pageWidth}
      disableIntervalMomentum
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent)}
      contentContainerStyle={{ paddingEnd: endInset }}
    >
      {Children.map(children, (page) => (
        <View style={{ width: pageWidth, flexGrow: 1 }}>{page}</View>
      ))}
    </ScrollView>
  );
}
