import {
  advanceTimer,
  findCurrentExercise,
  type WorkoutTimer,
} from '@fuelmark/domain/workoutDrafts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { playHaptic } from '../../services/haptics';
import { getActiveWorkoutStore } from '../../store/activeWorkout';
import { showErrorToast, showToast } from '../../store/toast';
import { useAccountState, useAccountStore } from '../app/useAccountStore';
import { useServices } from '../app/useServices';
import { useUpdateActiveWorkout } from './useActiveWorkout';

const EXPIRY_CHECK_INTERVAL_MS = 250;

function useTimerExpiry(timer: WorkoutTimer | null): void {
  const updateWorkout = useUpdateActiveWorkout();
  useEffect(() => {
    if (!timer) return undefined;
    const checkExpiry = (): void => {
      if (timer.endsAt > Date.now()) return;
      playHaptic('success');
      updateWorkout((workout) => advanceTimer(workout, Date.now()));
    };
    const interval = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timer, updateWorkout]);
}

function useTimerNotification(timer: WorkoutTimer | null): void {
  const { t } = useTranslation(['workouts', 'common']);
  const { notifications } = useServices();
  const store = useAccountStore(getActiveWorkoutStore);
  const hasReportedDenialRef = useRef(false);

  const scheduleNotification = useEffectEvent(
    async (id: string, { kind, endsAt }: WorkoutTimer) => {
      const exercise = findCurrentExercise(store.getState().workout?.exercises ?? []);
      const isPermitted = await notifications.scheduleNotification({
        id,
        title: t(`timer.endTitles.${kind}`),
        body: exercise && kind === 'rest' ? t('timer.next', { name: exercise.name }) : '',
        channelName: t('timer.channelName'),
        deliverAt: endsAt,
      });
      if (isPermitted || hasReportedDenialRef.current) return;
      hasReportedDenialRef.current = true;
      showToast({
        message: t('timer.permissionDenied'),
        isError: true,
        action: { label: t('common:openSettings'), onPress: () => Linking.openSettings() },
      });
    },
  );

  useEffect(() => {
    if (!timer || timer.endsAt <= Date.now()) return undefined;
    // The same id after a restart, so that the notification is replaced instead of doubled.
    const id = `workout-timer-${timer.endsAt}`;
    scheduleNotification(id, timer).catch(showErrorToast);
    return () => {
      if (timer.endsAt > Date.now()) notifications.cancelNotification(id).catch(showErrorToast);
    };
  }, [timer, notifications]);
}

/** Runs the active workout's rest and set timers, whichever screen is open. */
export function useWorkoutTimer(): void {
  const timer = useAccountState(getActiveWorkoutStore, ({ workout }) => workout?.timer ?? null);
  useTimerExpiry(timer);
  useTimerNotification(timer);
}
