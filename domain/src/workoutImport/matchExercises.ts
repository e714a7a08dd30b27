import { findExerciseByName } from '../exercises';
import { memoizeByText } from '../memoization';
import type { RecordDraft } from '../sync';
import { normalizeSearchText } from '../text';
import {
  type CustomExercise,
  type ExerciseReference,
  type LoggedSet,
  type SetField,
  toExerciseReference,
  TRACKED_FIELDS,
  type TrackingType,
} from '../workouts';
import { hashText } from './hashText';

export interface NamedSets {
  name: string;
  sets: LoggedSet[];
}

function inferTracking(hasField: (field: SetField) => boolean): TrackingType {
  if (!hasField('reps')) {
    if (hasField('distance')) return 'distanceAndTime';
    if (hasField('seconds')) return hasField('load') ? 'loadAndTime' : 'time';
  }
  return hasField('load') ? 'loadAndReps' : 'reps';
}

/** Returns `preferred` if it has a column for the main values of `sets`; otherwise a type that has. */
function chooseTracking(sets: readonly LoggedSet[], preferred?: TrackingType): TrackingType {
  const hasField = (field: SetField): boolean => sets.some((set) => set[field] !== null);
  const inferred = inferTracking(hasField);
  const usedFields = TRACKED_FIELDS[inferred].filter(hasField);
  return preferred && usedFields.every((field) => TRACKED_FIELDS[preferred].includes(field))
    ? preferred
    : inferred;
}

/** A name without letters or digits, such as an emoji, is its own key. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name) || name;
}

interface ExerciseMatcher {
  matchExercise(exercise: NamedSets): ExerciseReference;
  /** The exercises that matchExercise has created so far. */
  createdExercises: RecordDraft<CustomExercise>[];
}

/** Matches a name to the user's own exercises, then to the catalog, or else creates an exercise. */
export function createExerciseMatcher(ownExercises: readonly CustomExercise[]): ExerciseMatcher {
  const referenceByKey = new Map(
    ownExercises.map((exercise) => [getNameKey(exercise.name), toExerciseReference(exercise)]),
  );
  const createdExercises: RecordDraft<CustomExercise>[] = [];
  const getKey = memoizeByText(getNameKey);

  function createExercise({ name, sets }: NamedSets): RecordDraft<CustomExercise> {
    const id = `imported-${hashText(getNameKey(name))}`;
    const exercise = {
      id,
      name,
      tracking: chooseTracking(sets),
      primaryMuscles: [],
      equipment: [],
    };
    createdExercises.push(exercise);
    return exercise;
  }

  function matchExercise(exercise: NamedSets): ExerciseReference {
    const key = getKey(exercise.name);
    const reference =
      referenceByKey.get(key) ??
      toExerciseReference(findExerciseByName(exercise.name) ?? createExercise(exercise));
    referenceByKey.set(key, reference);
    return { ...reference, tracking: chooseTracking(exercise.sets, reference.tracking) };
  }

  return { matchExercise, createdExercises };
}
