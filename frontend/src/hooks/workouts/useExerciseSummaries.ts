import {
  overlaySummaries,
  type StoredSummary,
  type SummaryMap,
} from '@fuelmark/domain/workoutProgress';
import { useCallback, useEffect, useMemo } from 'react';
import { watchChangedSummaries } from '../../services/workouts/workoutQueries';
import { getSummariesStore, mergeSummaries } from '../../store/exerciseSummaries';
import { useAccountState } from '../app/useAccountStore';
import { useSession } from '../app/useSession';
import type { Loadable } from '../data/loadable';
import { type Subscribe, useListener } from '../data/useListener';
import { useLocalLogs } from './useLocalLogs';

/** Returns each exercise's last sets and records, with this device's changes applied. */
export function useExerciseSummaries(): SummaryMap {
  const storedSummaries = useAccountState(getSummariesStore, (summaries) => summaries);
  const localLogs = useLocalLogs();
  return useMemo(() => overlaySummaries(storedSummaries, localLogs), [storedSummaries, localLogs]);
}

/** Keeps the device's copy of the summaries current. It reads only those that changed. */
export function useSummaryListener(): Loadable<StoredSummary[]> {
  const { firestore, userId, storage } = useSession();
  const listener = useListener(
    useCallback<Subscribe<StoredSummary[]>>(
      (observer) => {
        const cached = [...getSummariesStore(storage).getState().values()];
        const lastEditedAt = Math.max(0, ...cached.map(({ editedAt }) => editedAt));
        return watchChangedSummaries(firestore, userId, lastEditedAt, observer);
      },
      [firestore, userId, storage],
    ),
  );
  useEffect(() => mergeSummaries(storage, listener.data ?? []), [storage, listener.data]);
  return listener;
}
