import {
  applyLogChanges,
  type ExerciseSession,
  listExerciseSessions,
  listUnsummarizedLogs,
  sortSessions,
} from '@fuelmark/domain/workoutProgress';
import { useMemo } from 'react';
import { buildExerciseLogsQuery, EXERCISE_PAGE_SIZE } from '../../services/workouts/workoutQueries';
import { getSummariesStore } from '../../store/exerciseSummaries';
import { useAccountState } from '../app/useAccountStore';
import { useSession } from '../app/useSession';
import type { Paged } from '../data/loadable';
import { usePagedQuery } from '../data/usePagedQuery';
import { useLocalLogs } from './useLocalLogs';

/** Returns an exercise's sessions, newest first. Until the server answers, those on the device. */
export function useExerciseSessions(exerciseId: string): Paged<ExerciseSession & { id: string }> {
  const { userId } = useSession();
  const stored = useAccountState(getSummariesStore, (summaries) => summaries.get(exerciseId));
  const localLogs = useLocalLogs();
  const query = usePagedQuery({
    // The server rewrites the summary whenever one of these logs changes.
    queryKey: ['exerciseLogs', exerciseId, stored?.editedAt],
    buildQuery: (firestore) => buildExerciseLogsQuery(firestore, userId, exerciseId),
    pageSize: EXERCISE_PAGE_SIZE,
  });
  const sessions = useMemo(() => {
    const knownSessions = query.data
      ? listExerciseSessions(query.data, exerciseId)
      : applyLogChanges(exerciseId, stored?.keySessions ?? [], localLogs.sent);
    const changedLogs = listUnsummarizedLogs(localLogs, stored);
    return sortSessions(applyLogChanges(exerciseId, knownSessions, changedLogs)).map((session) => ({
      ...session,
      id: session.logId,
    }));
  }, [exerciseId, query.data, stored, localLogs]);
  return { ...query, data: query.data || sessions.length > 0 ? sessions : undefined };
}
