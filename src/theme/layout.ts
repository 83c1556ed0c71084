import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** On a wider window, the app is a centred column. */
export const COLUMN_MAX_WIDTH = 640;

export const CENTRED_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: COLUMN_MAX_WIDTH,
  alignSelf: 'center',
};

export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)' };

/** `margin` separates the pill from the sides, and from the bottom where there is no home bar. */
export const TAB_PILL = { height: 60, margin: 14 };

export function useTabPillBottom(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, TAB_PILL.margin);
}

/** Returns the distance from the window's bottom edge at which content clears the tab bar. */
export function useBottomClearance(): number {
  return useTabPillBottom() + TAB_PILL.height + 12;
}
