import { useWindowDimensions } from 'react-native';

/** The narrowest width, in units of the text scale, at which rows fit side by side. */
const MIN_REGULAR_WIDTH = 340;

/** True on a narrow screen or with large text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
