import {
  adjustTimer,
  formatClock,
  getRemainingSeconds,
  stopTimer,
  type WorkoutTimer,
} from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Icon,
  MaxFontScaleContext,
  ProgressRing,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import {
  colors,
  durations,
  getTint,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '../../../constants/theme';
import { useNow } from '../../../hooks/app/useClock';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { useUpdateActiveWorkout } from '../../../hooks/workouts/useActiveWorkout';

export const TIMER_BAR_HEIGHT = 80;
const STEP_SECONDS = 15;
const TICK_INTERVAL_MS = 250;

/** The rest timer or a timed set's countdown, docked over the bottom of the screen. */
export function TimerBar({ timer }: { timer: WorkoutTimer }): ReactElement {
  const { t } = useTranslation('workouts');
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const playHaptic = useHaptics();
  const updateWorkout = useUpdateActiveWorkout();
  const remainingSeconds = getRemainingSeconds(timer, useNow(TICK_INTERVAL_MS));
  const isRest = timer.kind === 'rest';
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;

  function adjustRest(seconds: number): void {
    playHaptic('light');
    updateWorkout((workout) => adjustTimer(workout, seconds, Date.now()));
  }

  return (
    <Animated.View
      entering={FadeIn.duration(durations.short)}
      style={[styles.bar, { paddingBottom: bottom + spacing.md }]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Row accessible role="timer">
          {!isCompact && (
            <ProgressRing
              progress={remainingSeconds / timer.durationSeconds}
              size={56}
              strokeWidth={6}
              color={isRest ? 'accent' : 'success'}
            >
              <Icon name={isRest ? 'timer-outline' : 'flash'} />
            </ProgressRing>
          )}
          <Stack gap="none">
            <Text variant="label">{t(`timer.kinds.${timer.kind}`)}</Text>
            <Text variant="title" style={styles.clock}>
              {formatClock(remainingSeconds)}
            </Text>
          </Stack>
        </Row>
        <Row gap="sm">
          {isRest && (
            <>
              <Button
                {...buttonProps}
                label={t('timer.shorten', { seconds: STEP_SECONDS })}
                accessibilityLabel={t('timer.shortenLabel', { seconds: STEP_SECONDS })}
                onPress={() => adjustRest(-STEP_SECONDS)}
              />
              <Button
                {...buttonProps}
                label={t('timer.extend', { seconds: STEP_SECONDS })}
                accessibilityLabel={t('timer.extendLabel', { seconds: STEP_SECONDS })}
                onPress={() => adjustRest(STEP_SECONDS)}
              />
            </>
          )}
          <Button
            {...buttonProps}
            label={t(isRest ? 'timer.skip' : 'timer.stop')}
            onPress={() => updateWorkout(stopTimer)}
          />
        </Row>
      </MaxFontScaleContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.tabBar,
    boxShadow: `0 -8px 24px ${getTint('black', 0.4)}`,
  },
  clock: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: spacing.md, backgroundColor: colors.selected },
});
