import { useWindowDimensions, type ViewStyle } from 'react-native';

/** Below this width, in units of the text scale, a row fits at most MAX_ROW_ITEM_COUNT items. */
const MIN_SINGLE_ROW_WIDTH = 240;
const MAX_ROW_ITEM_COUNT = 3;

/** Returns the item style with which large text wraps a row into 3 + 2 items instead of 4 + 1. */
export function useEvenWrapStyle(itemCount: number): ViewStyle | null {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_SINGLE_ROW_WIDTH || itemCount <= MAX_ROW_ITEM_COUNT) return null;
  const columnCount = Math.ceil(itemCount / 2);
  // The remaining 15% is for the gaps.
  return { minWidth: `${85 / columnCount}%` };
}
