import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useMeasuredWidth } from './use-measured-width';
import { useScrollProps } from './use-scroll-props';

/** By default, FlashList would scroll to follow the first visible row when the order changes. */
const FIXED_SCROLL_OFFSET = { disabled: true };
/** The default on phones. The browser's default is twice that, which slows every re-sort. */
const DRAW_DISTANCE = 250;

type ScreenListProps<Item> = FlashListProps<Item> & {
  data: readonly Item[];
  reload(): Promise<unknown>;
};

/**
 * The virtualised list that fills a tab's screen. FlashList loses its rows if it measures them at
 * zero size, so it is unmounted while the screen is collapsed, and returns to the same row.
 */
export function ScreenList<Item>({ reload, ...props }: ScreenListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const firstVisibleIndex = useRef(0);
  const scrollProps = useScrollProps(reload);
  const [width, handleLayout] = useMeasuredWidth();
  // A browser collapses every covered screen; a phone keeps one laid out for the back gesture.
  const isCollapsed = !useIsFocused() && (Platform.OS === 'web' || width === 0);

  function savePosition(): void {
    firstVisibleIndex.current = list.current?.getFirstVisibleIndex() ?? firstVisibleIndex.current;
  }

  function restorePosition(): void {
    const index = firstVisibleIndex.current;
    if (index > 0 && index < props.data.length) void list.current?.scrollToIndex({ index });
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {!isCollapsed && (
        <FlashList
          {...props}
          {...scrollProps}
          ref={list}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          onScroll={savePosition}
          onLoad={restorePosition}
        />
      )}
    </View>
  );
}
