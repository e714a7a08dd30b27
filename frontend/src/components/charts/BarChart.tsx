import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, getTint, radii, spacing } from '../../constants/theme';
import { Row, Stack, Text } from '../ui';

export interface Bar {
  id: string;
  value: number;
  /** Shown under the bar. With many bars, give it to every few. */
  axisLabel?: string;
  /** Read by a screen reader, such as "January 4: 128 minutes". */
  accessibilityLabel: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  color?: ColorName;
  height?: number;
  /** Draws a line at this value, such as a target. */
  referenceValue?: number;
}

const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 56;
const DENSE_BAR_COUNT = 14;

export function BarChart({
  bars,
  color = 'accent',
  height = 64,
  referenceValue,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(1, referenceValue ?? 0, ...bars.map((bar) => bar.value));
  const gap = bars.length > DENSE_BAR_COUNT ? 'xxs' : 'sm';
  const getBarColor = (bar: Bar): string => {
    if (bar.value === 0) return colors.track;
    return bar.isHighlighted ? colors[color] : getTint(color, 0.45);
  };
  return (
    <Stack gap="xs">
      <Row gap={gap} align="stretch" style={{ height }}>
        {bars.map((bar) => (
          <Stack
            key={bar.id}
            accessible
            role="img"
            aria-label={bar.accessibilityLabel}
            justify="flex-end"
            isFlexible
          >
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height),
                  backgroundColor: getBarColor(bar),
                },
              ]}
            />
          </Stack>
        ))}
        {referenceValue !== undefined && (
          <View style={[styles.reference, { bottom: (referenceValue / maxValue) * height }]} />
        )}
      </Row>
      <Row gap={gap} aria-hidden>
        {bars.map((bar) => (
          <View key={bar.id} style={styles.axisCell}>
            <Text
              variant="small"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.axisLabel}
            >
              {bar.axisLabel}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.small - 2 },
  reference: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.inputBorder,
  },
  axisCell: { flex: 1, height: spacing.lg + 2, alignItems: 'center' },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH },
});
