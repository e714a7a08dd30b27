import { clampValue } from '@fuelmark/domain/numbers';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, colors, durations } from '../../constants/theme';
import { Stack } from './Layout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. A larger value fills the ring. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  /** Centered in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const targetOffset = circumference * (1 - clampValue(progress || 0, 0, 1));
  const offset = useDerivedValue(() => withTiming(targetOffset, { duration: durations.fill }));
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return (
    <Stack gap="none" align="center" justify="center" style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
