import { EQUIPMENT } from '../accounts';
import { type Exercise, EXERCISES, findExerciseByName } from '../exercises';
import { createLazyGetter } from '../memoization';
import { createSearchIndex } from '../search';
import type { CustomExercise, Muscle } from '../workouts';

/** A catalog exercise or one of the user's own. */
export type LibraryExercise = Exercise | CustomExercise;

export function isCatalogExercise(exercise: LibraryExercise): exercise is Exercise {
  return 'category' in exercise;
}

type ExercisePredicate = (exercise: LibraryExercise) => boolean;

function matchMuscles(...muscles: Muscle[]): ExercisePredicate {
  return ({ primaryMuscles }) => primaryMuscles.some((muscle) => muscles.includes(muscle));
}

function matchTag<Tag extends keyof Exercise>(tag: Tag, value: Exercise[Tag]): ExercisePredicate {
  return (exercise) => isCatalogExercise(exercise) && exercise[tag] === value;
}

const GROUP_PREDICATES = {
  all: (): boolean => true,
  chest: matchMuscles('chest'),
  back: matchMuscles('lats', 'upperBack', 'lowerBack'),
  legs: matchMuscles('glutes', 'quads', 'hamstrings', 'adductors', 'hipFlexors', 'calves'),
  shoulders: matchMuscles('shoulders', 'neck'),
  arms: matchMuscles('biceps', 'triceps', 'forearms'),
  core: matchMuscles('abs', 'obliques'),
  cardio: matchTag('category', 'cardio'),
  warmUp: matchTag('category', 'warmUp'),
  stretch: matchTag('category', 'stretch'),
  gentle: matchTag('difficulty', 'gentle'),
  seated: matchTag('position', 'seated'),
  custom: (exercise): boolean => !isCatalogExercise(exercise),
} satisfies Record<string, ExercisePredicate>;

type ExerciseGroup = keyof typeof GROUP_PREDICATES;
export const EXERCISE_GROUPS = Object.keys(GROUP_PREDICATES) as ExerciseGroup[];
export const EQUIPMENT_FILTERS = ['any', 'none', ...EQUIPMENT] as const;

export interface ExerciseFilter {
  query: string;
  group: ExerciseGroup;
  equipment: (typeof EQUIPMENT_FILTERS)[number];
}

function matchesEquipment({ equipment }: LibraryExercise, filter: ExerciseFilter): boolean {
  if (filter.equipment === 'any') return true;
  return filter.equipment === 'none'
    ? equipment.length === 0
    : equipment.includes(filter.equipment);
}

/** Besides the aliases, lets "pushup" and "push ups" find "Knee push-up". */
function getKeywords(exercise: LibraryExercise): string {
  const aliases = isCatalogExercise(exercise) ? exercise.aliases : [];
  return [...aliases, exercise.name.replaceAll('-', ''), `${exercise.name}s`].join(' ');
}

/**
 * Returns a search over the catalog and `customExercises`. `recentIds` come first, in their order;
 * the others follow by name, or by relevance when the filter has a query.
 */
export function createExerciseSearch(
  customExercises: readonly CustomExercise[],
  recentIds: readonly string[],
): (filter: ExerciseFilter) => LibraryExercise[] {
  const collator = new Intl.Collator();
  const isRecent: ExercisePredicate = ({ id }) => recentIds.includes(id);
  const getRank = (exercise: LibraryExercise): number =>
    isRecent(exercise) ? recentIds.indexOf(exercise.id) : recentIds.length;
  const exercises = [...EXERCISES, ...customExercises].sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first.name, second.name),
  );
  const getIndex = createLazyGetter(() =>
    createSearchIndex(exercises, { isPreferred: isRecent, getKeywords }),
  );

  function findMatches(query: string): LibraryExercise[] {
    if (query.trim() === '') return exercises;
    const matches = getIndex().search(query, exercises.length);
    const exactMatch = findExerciseByName(query);
    return exactMatch ? [...new Set([exactMatch, ...matches])] : matches;
  }

  return (filter) =>
    findMatches(filter.query)
      .filter(GROUP_PREDICATES[filter.group])
      .filter((exercise) => matchesEquipment(exercise, filter));
}
