import { useLayoutEffect, useRef, type CSSProperties } from 'react';

import type { PagerProps } from '../../../src/services/pager/types';

const pagerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowY: 'auto',
  overflowAnchor: 'none',
  scrollSnapType: 'y mandatory',
  scrollbarWidth: 'none',
};

const slotStyle: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  height: '100%',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** The browser's stand-in for react-native-pager-view. It follows the wheel, touch and arrow keys. */
export function ScrollSnapPager(props: PagerProps) {
  const { pageCount, initialIndex, renderPage, onIndexChange } = props;
  const pagerRef = useRef<HTMLDivElement>(null);
  const indexRef = useRef(initialIndex);

  // A screen that is hidden with `display: none` loses its scroll offset; showing it is a resize.
  useLayoutEffect(() => {
    const pager = pagerRef.current;
    if (!pager) return;
    const observer = new ResizeObserver(() =>
      pager.scrollTo({ top: indexRef.current * pager.clientHeight }),
    );
    observer.observe(pager);
    return () => observer.disconnect();
  }, []);

  function updateIndex({ scrollTop, clientHeight }: HTMLDivElement) {
    const index = Math.round(scrollTop / clientHeight);
    if (clientHeight === 0 || index === indexRef.current) return;
    indexRef.current = index;
    onIndexChange(index);
  }

  return (
    <div
      ref={pagerRef}
      data-testid="pager"
      style={pagerStyle}
      onScroll={(event) => updateIndex(event.currentTarget)}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <div key={index} style={slotStyle}>
          {renderPage(index)}
        </div>
      ))}
    </div>
  );
}
