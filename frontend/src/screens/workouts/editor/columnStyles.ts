import { StyleSheet } from 'react-native';
import { heights, spacing } from '../../../constants/theme';

/** A set's cells cannot stack, so their text stops growing at this scale. */
export const MAX_CELL_FONT_SCALE = 1.4;

/** Shared by the set table's header and its rows, so that they align. */
export const columnStyles = StyleSheet.create({
  row: { gap: spacing.sm - 2, paddingLeft: spacing.xs, paddingRight: spacing.md },
  control: { width: heights.touchTarget },
  previous: { flex: 1.2 },
  input: { flex: 1 },
});
