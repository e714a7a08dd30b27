import { getLogTotals, listHeldRecords, type LogTotals, type SummaryMap } from '../workoutProgress';
import type { WorkoutLog } from '../workouts';

/** All that a post reveals of its linked log. */
export interface WorkoutSummary extends LogTotals {
  title: string;
  hasRecord: boolean;
}

export function summarizeWorkout(log: WorkoutLog, exerciseSummaries: SummaryMap): WorkoutSummary {
  return {
    ...getLogTotals(log),
    title: log.title,
    hasRecord: listHeldRecords(log, exerciseSummaries).length > 0,
  };
}
