import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './types';

/** PagerView keeps a native view for each child, so it gets a window of the pages. */
export const MAX_SLOT_COUNT = 100;
/** The window moves when the visible page is this close to an edge with pages beyond it. */
const EDGE_SLOT_COUNT = 5;

interface SlotWindow {
  startIndex: number;
  slotCount: number;
  /** The slot that PagerView shows when it mounts. */
  initialSlot: number;
}

function createWindow(index: number, pageCount: number): SlotWindow {
  const startIndex = Math.max(0, index - MAX_SLOT_COUNT / 2);
  const slotCount = Math.min(MAX_SLOT_COUNT, pageCount - startIndex);
  return { startIndex, slotCount, initialSlot: index - startIndex };
}

/** Returns `current` itself when it needs no change. */
function updateWindow(current: SlotWindow, index: number, pageCount: number): SlotWindow {
  const slot = index - current.startIndex;
  const isNearStart = current.startIndex > 0 && slot < EDGE_SLOT_COUNT;
  const isNearEnd = slot >= MAX_SLOT_COUNT - EDGE_SLOT_COUNT;
  if (isNearStart || isNearEnd) return createWindow(index, pageCount);
  const slotCount = Math.min(MAX_SLOT_COUNT, pageCount - current.startIndex);
  return slotCount === current.slotCount ? current : { ...current, slotCount };
}

export function NativePager({ pageCount, initialIndex, renderPage, onIndexChange }: PagerProps) {
  const [index, setIndex] = useState(initialIndex);
  const [isIdle, setIsIdle] = useState(true);
  const [slotWindow, setSlotWindow] = useState(() => createWindow(initialIndex, pageCount));
  const { startIndex, slotCount, initialSlot } = slotWindow;

  // iOS rebuilds the pager when its child count changes, which would interrupt a swipe.
  const nextWindow = isIdle ? updateWindow(slotWindow, index, pageCount) : slotWindow;
  if (nextWindow !== slotWindow) setSlotWindow(nextWindow);

  return (
    <PagerView
      key={startIndex}
      testID="native-pager"
      orientation="vertical"
      // Vertical order is the same in every language.
      layoutDirection="ltr"
      overdrag
      offscreenPageLimit={1}
      initialPage={initialSlot}
      onPageSelected={({ nativeEvent }) => {
        setIndex(startIndex + nativeEvent.position);
        onIndexChange(startIndex + nativeEvent.position);
      }}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setIsIdle(nativeEvent.pageScrollState === 'idle')
      }
      style={styles.pager}
    >
      {Array.from({ length: slotCount }, (_, slot) => (
        <View key={slot} testID="pager-slot">
          {renderPage(startIndex + slot)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
