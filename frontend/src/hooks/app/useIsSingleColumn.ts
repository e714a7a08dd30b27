import { useWindowDimensions } from 'react-native';

/** The narrowest width, in units of the text scale, at which a long word fits beside an icon. */
const MIN_ICON_ROW_WIDTH = 180;

/** True with the largest text on a narrow screen. It implies useHasLargeText. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ICON_ROW_WIDTH;
}
