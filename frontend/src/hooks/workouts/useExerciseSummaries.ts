import { overlaySummaries, type SummaryMap } from '@fuelmark/domain/workoutProgress';
import { useEffect, useMemo } from 'react';
import { watchChangedSummaries } from '../../services/workouts/workoutQueries';
import { getSummariesStore, mergeSummaries } from '../../store/exerciseSummaries';
import { useAccountState } from '../app/useAccountStore';
import { useIsOnline } from '../app/useIsOnline';
import { useSession } from '../app/useSession';
import { useLocalLogs } from './useLocalLogs';

/** Returns each exercise's last sets and records, with this device's changes applied. */
export function useExerciseSummaries(): SummaryMap {
  const storedSummaries = useAccountState(getSummariesStore, (summaries) => summaries);
  const localLogs = useLocalLogs();
  return useMemo(() => overlaySummaries(storedSummaries, localLogs), [storedSummaries, localLogs]);
}

/** Keeps the device's copy of the summaries current. It reads only those that changed. */
export function useSummaryListener(): void {
  const { firestore, userId, storage } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    const cached = [...getSummariesStore(storage).getState().values()];
    const lastEditedAt = Math.max(0, ...cached.map(({ editedAt }) => editedAt));
    return watchChangedSummaries(firestore, userId, lastEditedAt, {
      onData: (summaries) => mergeSummaries(storage, summaries),
      // The device's copy stays in use, and the next connection restarts the listener.
      onError: () => {},
    });
  }, [firestore, userId, storage, isOnline]);
}
