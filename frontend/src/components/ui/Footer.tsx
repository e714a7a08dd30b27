import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { colors, spacing } from '../../constants/theme';

/** The height of each mounted footer, by its id. */
const useFooterHeights = create<Record<string, number>>(() => ({}));

/** Includes the footers of covered screens, so the result is never below the visible one's. */
export function useMaxFooterHeight(): number {
  return useFooterHeights((heights) => Math.max(0, ...Object.values(heights)));
}

/** The bar at the bottom of a screen. */
export function Footer({ style, onLayout, ...props }: ViewProps): ReactElement {
  const id = useId();
  useEffect(
    () => () => useFooterHeights.setState(({ [id]: _removed, ...others }) => others, true),
    [id],
  );
  return (
    <View
      style={[styles.footer, style]}
      onLayout={(event) => {
        useFooterHeights.setState({ [id]: event.nativeEvent.layout.height });
        onLayout?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
