import { Children, type ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing, type SpacingName } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/app/useHasLargeText';
import { useIsCompact } from '../../hooks/app/useIsCompact';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Stack align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

interface ColumnsProps extends LayoutProps {
  weights?: number[];
  /** Also stacks the columns on a narrow screen. */
  isWide?: boolean;
}

/** Columns in proportion to `weights`, equal by default. They stack with large text. */
export function Columns({
  weights,
  isWide = false,
  gap = 'sm',
  children,
  ...props
}: ColumnsProps): ReactElement {
  const isCompact = useIsCompact();
  const isStacked = useHasLargeText() || (isCompact && isWide);
  return (
    <Stack gap={gap} {...props} style={[!isStacked && styles.row, props.style]}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>{child}</View>,
      )}
    </Stack>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
