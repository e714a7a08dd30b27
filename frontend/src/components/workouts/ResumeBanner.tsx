import { SECOND_MS } from '@fuelmark/domain/dates';
import {
  type ActiveWorkout,
  formatClock,
  getElapsedSeconds,
  getRemainingSeconds,
} from '@fuelmark/domain/workoutDrafts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, getTint, MAX_BAR_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useNow } from '../../hooks/app/useClock';
import { useActiveWorkout } from '../../hooks/workouts/useActiveWorkout';
import { joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Icon, MaxFontScaleContext, Row, Stack, Text, Touchable } from '../ui';

/** Sits above the tab bar while a workout is active. */
export function ResumeBanner(): ReactNode {
  const workout = useActiveWorkout();
  return (
    workout && (
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Banner workout={workout} />
      </MaxFontScaleContext>
    )
  );
}

function Banner({ workout }: { workout: ActiveWorkout }): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const now = useNow(SECOND_MS);
  const { title, timer } = workout;
  return (
    <Touchable
      label={t('active.resumeLabel', { title })}
      onPress={() => navigation.navigate('ActiveWorkout')}
      style={styles.banner}
    >
      <Icon name={timer ? 'timer-outline' : 'barbell'} size={24} color="accentText" />
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="captionStrong" color="accentText" numberOfLines={1}>
          {joinDetails(
            formatClock(getElapsedSeconds(workout, now)),
            timer &&
              `${t(`timer.kinds.${timer.kind}`)} ${formatClock(getRemainingSeconds(timer, now))}`,
          )}
        </Text>
      </Stack>
      <Row style={styles.action}>
        <Text variant="bodyStrong" color="onAccent">
          {t('active.resume')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.accent,
    backgroundColor: getTint('accent'),
  },
  action: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm - 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
