import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { Card, ListCard } from './Card';
import { Row, Stack } from './Layout';

const PULSE_DURATION_MS = 800;
const MIN_CAPTIONED_CARD_HEIGHT = 64;
const MIN_PANELED_CARD_HEIGHT = 104;

/** Pulses its SkeletonBlock children, and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  height,
  width,
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  return <View style={[styles.block, { height, width }]} />;
}

/** The shape of a ListCard. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock height={44} width={44} />
            <Stack gap="sm" isFlexible>
              <SkeletonBlock height={14} width="65%" />
              <SkeletonBlock height={10} width="40%" />
            </Stack>
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}

function SkeletonCard({ height }: { height: number }): ReactElement {
  return (
    <Card gap="sm" justify="center" style={{ height }}>
      <SkeletonBlock height={14} width="55%" />
      {height >= MIN_CAPTIONED_CARD_HEIGHT && <SkeletonBlock height={10} width="35%" />}
      {height >= MIN_PANELED_CARD_HEIGHT && <View style={styles.panel} />}
    </Card>
  );
}

/** The shape of a stack of cards with the given `heights`. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactElement {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.button, backgroundColor: colors.track },
  panel: {
    flex: 1,
    marginTop: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  row: { paddingVertical: spacing.md },
});
