// Each edit keeps the identity of unchanged exercises and sets, so that their rows do not re-render.
import { type LoadUnit, type SetField, type SetType } from '../workouts';
import { maskClockText } from './clockText';
import type { DraftExercise } from './draftExercise';
import {
  createDraftSet,
  type DraftSet,
  EMPTY_SET,
  formatSetField,
  resolveSet,
  SET_TEXT_SCHEMAS,
} from './draftSet';

interface Keyed {
  key: number;
}

function getNextKey(items: readonly Keyed[]): number {
  return Math.max(-1, ...items.map(({ key }) => key)) + 1;
}

export function updateByKey<Item extends Keyed>(
  items: readonly Item[],
  key: number,
  updateItem: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.key === key ? updateItem(item) : item));
}

export function removeByKey<Item extends Keyed>(items: readonly Item[], key: number): Item[] {
  return items.filter((item) => item.key !== key);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

export function appendExercises(
  exercises: readonly DraftExercise[],
  addedExercises: readonly DraftExercise[],
): DraftExercise[] {
  const firstKey = getNextKey(exercises);
  return [
    ...exercises,
    ...addedExercises.map((exercise, index) => ({ ...exercise, key: firstKey + index })),
  ];
}

/** Replaces the open sets of the exercise `key`. Its completed sets stay under its own name. */
export function swapDraftExercise(
  exercises: readonly DraftExercise[],
  key: number,
  replacement: DraftExercise,
): DraftExercise[] {
  return exercises.flatMap((exercise) => {
    if (exercise.key !== key) return exercise;
    const sets = exercise.sets.filter(({ isCompleted }) => isCompleted);
    const added = { ...replacement, key: getNextKey(exercises), section: exercise.section };
    return sets.length > 0 ? [{ ...exercise, sets }, added] : added;
  });
}

/** Adds a working set with the values of the last set. */
export function addSet(exercise: DraftExercise): DraftExercise {
  const { sets, unit } = exercise;
  const lastSet = sets.at(-1);
  const values = lastSet ? resolveSet(lastSet, unit) : EMPTY_SET;
  const addedSet = createDraftSet({ ...values, type: 'normal' }, getNextKey(sets));
  return { ...exercise, sets: [...sets, addedSet] };
}

export function updateSet(
  exercise: DraftExercise,
  setKey: number,
  getUpdatedSet: (set: DraftSet) => DraftSet,
): DraftExercise {
  return { ...exercise, sets: updateByKey(exercise.sets, setKey, getUpdatedSet) };
}

export function changeSetType(
  exercise: DraftExercise,
  setKey: number,
  type: SetType,
): DraftExercise {
  return updateSet(exercise, setKey, (set) => ({ ...set, initial: { ...set.initial, type } }));
}

/** Enters `input`, and carries it to the later open sets that were prefilled with the same value. */
export function enterSetText(
  exercise: DraftExercise,
  setKey: number,
  field: SetField,
  input: string,
): DraftExercise {
  const text = field === 'seconds' ? maskClockText(input) : input;
  const isValid = SET_TEXT_SCHEMAS[field].safeParse(text).success;
  const editedIndex = exercise.sets.findIndex(({ key }) => key === setKey);
  const prefills = exercise.sets.map(
    ({ initial }) => `${initial.type} ${formatSetField(initial, field, exercise.unit)}`,
  );
  const sets = exercise.sets.map((set, index) => {
    if (index === editedIndex) return { ...set, typedTexts: { ...set.typedTexts, [field]: text } };
    const shouldCarry =
      isValid &&
      index > editedIndex &&
      !set.isCompleted &&
      prefills[index] === prefills[editedIndex];
    return shouldCarry ? { ...set, carriedTexts: { ...set.carriedTexts, [field]: text } } : set;
  });
  return { ...exercise, sets };
}

/** Changes the unit of display and of further input. Entered loads keep their own unit. */
export function changeExerciseUnit(exercise: DraftExercise, unit: LoadUnit): DraftExercise {
  const sets = exercise.sets.map((set) => ({
    ...createDraftSet(resolveSet(set, exercise.unit), set.key),
    isCompleted: set.isCompleted,
  }));
  return { ...exercise, unit, sets };
}
