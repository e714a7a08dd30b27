import type { RecordType } from '../workouts';
import { findBestSet } from './records';
import { type ExerciseSession, sortSessions } from './sessions';
import { getVolumeKilograms } from './totals';

interface ProgressPoint {
  time: number;
  value: number;
}

function measureSession(session: ExerciseSession, metric: RecordType): number {
  if (metric === 'setVolume') return getVolumeKilograms([session]);
  return findBestSet(session, metric)?.value ?? 0;
}

/** Returns each session's best result, oldest first. For `setVolume` it is the sum of its sets. */
export function listProgressPoints(
  sessions: readonly ExerciseSession[],
  metric: RecordType,
): ProgressPoint[] {
  return sortSessions(sessions)
    .reverse()
    .map((session) => ({ time: session.startedAt, value: measureSession(session, metric) }))
    .filter(({ value }) => value > 0);
}
