import type { RecordType, WorkoutLog } from '../workouts';
import { rankBestSets } from './records';
import type { DetailedSummary, SummaryMap } from './summaries';

/** One heavier set often breaks several records. The first of them in this order is shown. */
const DISPLAY_ORDER: readonly RecordType[] = [
  'load',
  'oneRepMax',
  'setVolume',
  'reps',
  'distance',
  'seconds',
];

interface HeldRecord {
  exerciseId: string;
  exerciseName: string;
  type: RecordType;
  value: number;
  /** `value` minus the best result of any other log. */
  margin: number;
}

function findHeldRecord(
  logId: string,
  { id, name, keySessions }: DetailedSummary,
): HeldRecord | null {
  for (const type of DISPLAY_ORDER) {
    const [best, runnerUp] = rankBestSets(keySessions, type);
    if (best?.logId === logId && runnerUp) {
      const { value } = best;
      return { exerciseId: id, exerciseName: name, type, value, margin: value - runnerUp.value };
    }
  }
  return null;
}

/** Returns one record for each exercise in which `log` holds any. A sole session holds none. */
export function listHeldRecords(log: WorkoutLog, summaries: SummaryMap): HeldRecord[] {
  return log.exerciseIds
    .flatMap((exerciseId) => summaries.get(exerciseId) ?? [])
    .flatMap((summary) => findHeldRecord(log.id, summary) ?? []);
}
