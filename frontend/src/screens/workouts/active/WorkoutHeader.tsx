import type { ActiveWorkout } from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Header, Text, Touchable } from '../../../components/ui';
import { heights } from '../../../constants/theme';
import { LiveTotals } from './LiveTotals';

interface WorkoutHeaderProps {
  workout: ActiveWorkout;
  onRename: () => void;
  onFinish: () => unknown;
}

export function WorkoutHeader({ workout, onRename, onFinish }: WorkoutHeaderProps): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <>
      <Header
        backAction="minimize"
        trailing={<Button size="small" label={t('active.finish')} onPress={onFinish} />}
      >
        <Touchable
          label={workout.title}
          accessibilityHint={t('active.details')}
          onPress={onRename}
          style={styles.title}
        >
          <Text variant="cardTitle" align="center" numberOfLines={2}>
            {workout.title}
          </Text>
        </Touchable>
      </Header>
      <LiveTotals workout={workout} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '44%', minHeight: heights.touchTarget, justifyContent: 'center' },
});
