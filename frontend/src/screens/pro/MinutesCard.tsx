import { MAX_WORKOUT_MINUTES, MIN_WORKOUT_MINUTES } from '@fuelmark/domain/workouts';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Stepper, Text } from '../../components/ui';
import { colors, heights, spacing } from '../../constants/theme';
import { formatMinutes } from '../../i18n/formatWorkout';

const STEP_MINUTES = 5;
const THUMB_SIZE = 26;

interface MinutesCardProps {
  value: number;
  onChange: (minutes: number) => void;
}

export function MinutesCard({ value, onChange }: MinutesCardProps): ReactElement {
  const { t } = useTranslation('pro');
  return (
    <Card gap="none" style={styles.card}>
      <Stepper
        decrease={{
          label: t('generate.shorter'),
          isDisabled: value <= MIN_WORKOUT_MINUTES,
          onPress: () => onChange(value - STEP_MINUTES),
        }}
        increase={{
          label: t('generate.longer'),
          isDisabled: value >= MAX_WORKOUT_MINUTES,
          onPress: () => onChange(value + STEP_MINUTES),
        }}
      >
        <Text variant="display" aria-live="polite">
          {value}
          <Text variant="row" color="secondaryText" style={styles.unit}>
            {` ${t('generate.minutesUnit')}`}
          </Text>
        </Text>
      </Stepper>
      <Row>
        <Text variant="caption" aria-hidden>
          {MIN_WORKOUT_MINUTES}
        </Text>
        <Slider
          accessibilityLabel={t('generate.minutes')}
          accessibilityValue={{ text: formatMinutes(value) }}
          value={value}
          onValueChange={onChange}
          minimumValue={MIN_WORKOUT_MINUTES}
          maximumValue={MAX_WORKOUT_MINUTES}
          step={STEP_MINUTES}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
        <Text variant="caption" aria-hidden>
          {MAX_WORKOUT_MINUTES}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  unit: { letterSpacing: 0 },
  slider: { flex: 1, height: heights.touchTarget },
});
