import { createLazyGetter } from '../memoization';
import { normalizeSearchText } from '../text';
import { EXERCISES } from './catalog';
import type { Exercise } from './exercise';

const getExercisesById = createLazyGetter(
  () => new Map(EXERCISES.map((exercise) => [exercise.id, exercise])),
);
const getExercisesByNameKey = createLazyGetter(
  () =>
    new Map(
      EXERCISES.flatMap((exercise) =>
        [exercise.name, ...exercise.aliases].map((alias) => [getNameKey(alias), exercise]),
      ),
    ),
);

/** Gives "Bicep Curl (Barbell)" and "Barbell biceps curls" the same key. */
function getNameKey(name: string): string {
  const words = normalizeSearchText(name)
    .replace(/ (?=(up|down|crusher|apart)s?\b)/g, '')
    .replace(/\b(flyes?|flies)\b/g, 'fly')
    .split(' ')
    .map((word) => word.replace(/(?<=ch|ss)es$|(?<!s)s$/, ''));
  return [...new Set(words)].sort().join(' ');
}

/** Returns null for an `id` outside the catalog, such as a custom exercise's. */
export function findExerciseById(id: string): Exercise | null {
  return getExercisesById().get(id) ?? null;
}

/** Matches a whole name or alias, ignoring word order, plurals, letter case and punctuation. */
export function findExerciseByName(name: string): Exercise | null {
  return getExercisesByNameKey().get(getNameKey(name)) ?? null;
}
