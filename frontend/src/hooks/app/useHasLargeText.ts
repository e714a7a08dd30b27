import { useWindowDimensions } from 'react-native';

/** The narrowest width, in units of the text scale, at which two short items fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** True when the text is large for the screen's width. It implies useIsCompact. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
