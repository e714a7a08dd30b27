import type { ActiveWorkout } from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Header, IconButton, Text, Touchable } from '../../../components/ui';
import { heights } from '../../../constants/theme';
import { useIsCompact } from '../../../hooks/app/useIsCompact';
import { LiveTotals } from './LiveTotals';

interface WorkoutHeaderProps {
  workout: ActiveWorkout;
  onRename: () => void;
  onFinish: () => unknown;
}

export function WorkoutHeader({ workout, onRename, onFinish }: WorkoutHeaderProps): ReactElement {
  const { t } = useTranslation('workouts');
  const isCompact = useIsCompact();
  const finishProps = { label: t('active.finish'), onPress: onFinish };
  return (
    <>
      <Header
        backAction="minimize"
        trailing={
          isCompact ? (
            <IconButton icon="flag" variant="accent" {...finishProps} />
          ) : (
            <Button size="small" {...finishProps} />
          )
        }
      >
        <Touchable
          label={workout.title}
          accessibilityHint={t('active.details')}
          onPress={onRename}
          style={styles.title}
        >
          <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {workout.title}
          </Text>
        </Touchable>
      </Header>
      <LiveTotals workout={workout} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '48%', minHeight: heights.touchTarget, justifyContent: 'center' },
});
