import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { Row, Stack, Text } from '../ui';

interface LinePoint {
  time: number;
  value: number;
}

interface LineChartProps {
  label: string;
  /** At least one, oldest first. */
  points: readonly LinePoint[];
  selectedPoint: LinePoint;
  onSelect: (point: LinePoint) => void;
  formatValue: (value: number) => string;
  formatTime: (time: number) => string;
}

const HEIGHT = 156;
/** Keeps the selected point's marker inside the drawing. */
const PADDING = 8;
const MAX_MARKED_POINT_COUNT = 30;

/** Maps the range of `numbers` to `[start, end]`. A single number maps to the middle. */
function createScale(
  numbers: readonly number[],
  start: number,
  end: number,
): (number: number) => number {
  const minimum = Math.min(...numbers);
  const range = Math.max(...numbers) - minimum;
  return (number) => start + (end - start) * (range === 0 ? 0.5 : (number - minimum) / range);
}

/** Returns the distinct ones of the maximum and the minimum. */
function listExtremes(numbers: readonly number[]): number[] {
  return [...new Set([Math.max(...numbers), Math.min(...numbers)])];
}

/** Values over time. Touching or dragging selects the nearest point. */
export function LineChart({
  label,
  points,
  selectedPoint,
  onSelect,
  formatValue,
  formatTime,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const times = points.map(({ time }) => time);
  const values = points.map(({ value }) => value);
  const getX = createScale(times, PADDING, width - PADDING);
  const getY = createScale(values, HEIGHT - PADDING, PADDING);
  const linePath = `M${points.map(({ time, value }) => `${getX(time)},${getY(value)}`).join('L')}`;
  const areaPath = `${linePath}V${HEIGHT}H${getX(Math.min(...times))}Z`;
  const valueTicks = listExtremes(values);
  const timeTicks = listExtremes(times).reverse();
  const selectedX = getX(selectedPoint.time);

  function selectIndex(index: number): void {
    const point = points[index];
    if (point && point !== selectedPoint) onSelect(point);
  }

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const distances = times.map((time) => Math.abs(getX(time) - nativeEvent.locationX));
    selectIndex(distances.indexOf(Math.min(...distances)));
  }

  return (
    <Row gap="xs" align="flex-start">
      <Stack gap="xs" isFlexible>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={`${formatTime(selectedPoint.time)}: ${formatValue(selectedPoint.value)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(
              points.indexOf(selectedPoint) + (nativeEvent.actionName === 'increment' ? 1 : -1),
            )
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestPoint}
          onResponderMove={selectNearestPoint}
          style={styles.plot}
        >
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient id="area" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
                <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {valueTicks.map((value) => (
              <Line
                key={value}
                x1={0}
                x2={width}
                y1={getY(value)}
                y2={getY(value)}
                stroke={colors.divider}
              />
            ))}
            <Path d={areaPath} fill="url(#area)" />
            <Line x1={selectedX} x2={selectedX} y1={0} y2={HEIGHT} stroke={colors.selected} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.length <= MAX_MARKED_POINT_COUNT &&
              points.map(({ time, value }, index) => (
                <Circle key={index} cx={getX(time)} cy={getY(value)} r={3} fill={colors.accent} />
              ))}
            <Circle
              cx={selectedX}
              cy={getY(selectedPoint.value)}
              r={5.5}
              fill={colors.text}
              stroke={colors.accent}
              strokeWidth={3}
            />
          </Svg>
        </View>
        <Row aria-hidden justify={timeTicks.length > 1 ? 'space-between' : 'center'}>
          {timeTicks.map((time) => (
            <AxisLabel key={time} text={formatTime(time)} />
          ))}
        </Row>
      </Stack>
      <Stack
        aria-hidden
        justify={valueTicks.length > 1 ? 'space-between' : 'center'}
        style={styles.valueAxis}
      >
        {valueTicks.map((value) => (
          <AxisLabel key={value} text={formatValue(value)} />
        ))}
      </Stack>
    </Row>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A touch's locationX is relative to its target, which must not be one of the shapes.
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
  valueAxis: { height: HEIGHT },
});
