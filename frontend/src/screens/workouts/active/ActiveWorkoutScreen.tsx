import {
  type ActiveWorkout,
  createActiveWorkout,
  isExerciseCompleted,
} from '@fuelmark/domain/workoutDrafts';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, EmptyState, Screen, Stack } from '../../../components/ui';
import { useActiveWorkout, useUpdateActiveWorkout } from '../../../hooks/workouts/useActiveWorkout';
import type { ScreenProps } from '../../../navigation/routes';
import { ExerciseList } from '../editor/ExerciseList';
import { ConflictSheet } from './ConflictSheet';
import { DetailsSheet } from './DetailsSheet';
import { FinishSheet } from './FinishSheet';
import { TIMER_BAR_HEIGHT, TimerBar } from './TimerBar';
import { useChecklistEditor } from './useChecklistEditor';
import { useSaveWorkoutLog } from './useSaveWorkoutLog';
import { WorkoutHeader } from './WorkoutHeader';

export function ActiveWorkoutScreen(props: ScreenProps<'ActiveWorkout'>): ReactNode {
  const workout = useActiveWorkout();
  // A finished or discarded workout stays visible during the closing animation.
  const [lastWorkout, setLastWorkout] = useState(workout);
  if (workout && workout !== lastWorkout) setLastWorkout(workout);
  return lastWorkout && <WorkoutView workout={lastWorkout} {...props} />;
}

function WorkoutView({
  workout,
  navigation,
  route,
}: ScreenProps<'ActiveWorkout'> & { workout: ActiveWorkout }): ReactElement {
  const { t } = useTranslation('workouts');
  const updateWorkout = useUpdateActiveWorkout();
  const editorActions = useChecklistEditor();
  const saveWorkoutLog = useSaveWorkoutLog();
  const [sheet, setSheet] = useState<'details' | 'discard' | 'finish' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { exercises, timer } = workout;
  const nextPlan = route.params?.nextPlan;
  const isCompleted = exercises.length > 0 && exercises.every(isExerciseCompleted);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function finishAndShowSummary(): Promise<void> {
    closeSheet();
    if (!(await saveWorkoutLog(workout))) return;
    updateWorkout(() => null);
    // After a double tap, the first has replaced this screen already.
    if (navigation.isFocused()) navigation.replace('WorkoutSummary', { logId: workout.id });
  }

  function discardWorkout(): void {
    updateWorkout(() => null);
    navigation.goBack();
  }

  return (
    <>
      <Screen
        header={
          <WorkoutHeader
            workout={workout}
            onRename={() => setSheet('details')}
            onFinish={isCompleted ? finishAndShowSummary : () => setSheet('finish')}
          />
        }
      >
        {exercises.length === 0 && (
          <EmptyState
            icon="stopwatch-outline"
            title={t('active.emptyTitle')}
            message={t('active.emptyMessage')}
          />
        )}
        <ExerciseList exercises={exercises} actions={editorActions} />
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('active.details')}
            onPress={() => setSheet('details')}
          />
          <Button
            variant="danger"
            size="small"
            label={t('active.discard')}
            onPress={() => setSheet('discard')}
          />
        </ButtonRow>
        <Stack style={{ height: TIMER_BAR_HEIGHT }} />
      </Screen>
      {timer && <TimerBar timer={timer} />}
      {sheet === 'details' && <DetailsSheet workout={workout} onClose={closeSheet} />}
      {sheet === 'finish' && (
        <FinishSheet
          workout={workout}
          onFinish={finishAndShowSummary}
          onDiscard={discardWorkout}
          onClose={closeSheet}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('active.discardTitle')}
          message={t('active.discardMessage')}
          confirmLabel={t('active.discard')}
          cancelLabel={t('active.keepGoing')}
          onConfirm={discardWorkout}
          onClose={closeSheet}
        />
      )}
      {nextPlan && (
        <ConflictSheet
          workout={workout}
          nextTitle={nextPlan.title}
          onStartNext={() => updateWorkout(() => createActiveWorkout(nextPlan, Date.now()))}
          onClose={() => navigation.setParams({ nextPlan: null })}
        />
      )}
    </>
  );
}
