import { addLocalDays, toLocalDate } from '@fuelmark/domain/dates';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

const EXERCISE_NAMES = [
  'Squat (Barbell)',
  'Bench Press (Barbell)',
  'Bent Over Row (Barbell)',
  'Deadlift (Barbell)',
  'Sandbag Shouldering',
];

/** One workout a day up to yesterday, with 20 rows each. The oldest has the heaviest loads. */
export function buildStrongExport(workoutCount: number): string {
  const rows = Array.from({ length: workoutCount }, (_, index) => {
    const date = addLocalDays(toLocalDate(Date.now()), index - workoutCount);
    const load = index === 0 ? 225 : 135 + 5 * ((workoutCount - 1 - index) % 10);
    return EXERCISE_NAMES.flatMap((name) =>
      [1, 2, 3, 4].map(
        (order) => `${date} 18:00:00,"Full body",52m,"${name}",${order},${load},5,0,0,,,`,
      ),
    );
  });
  return [STRONG_HEADER, ...rows.flat()].join('\n');
}
