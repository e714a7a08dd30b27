import {
  appendExercises,
  createDraftExercise,
  type DraftExercise,
  isExerciseCompleted,
} from '@fuelmark/domain/workoutDrafts';
import type { ExerciseReference } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { AddExercisesButton } from '../../../components/workouts/AddExercisesButton';
import { useExerciseDefaults } from '../../../hooks/workouts/useExerciseDefaults';
import { useExerciseSummaries } from '../../../hooks/workouts/useExerciseSummaries';
import type { EditorActions } from './editorActions';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseMenu, type OpenMenu } from './ExerciseMenu';

interface ExerciseListProps {
  exercises: readonly DraftExercise[];
  actions: EditorActions;
}

/** The exercises and sets of the active workout or of the log form. */
export function ExerciseList({ exercises, actions }: ExerciseListProps): ReactElement {
  const summaries = useExerciseSummaries();
  const getDefaults = useExerciseDefaults();
  const [menu, setMenu] = useState<OpenMenu | null>(null);
  const menuExercise = exercises.find(({ key }) => key === menu?.exerciseKey);
  const nextExercise = exercises.find((draft) => !draft.isExpanded && !isExerciseCompleted(draft));

  function addExercises(references: ExerciseReference[]): void {
    const added = references.map((item) => createDraftExercise(item, getDefaults(item)));
    actions.updateExercises((current) => appendExercises(current, added));
  }

  return (
    <>
      {exercises.map((exercise) => (
        <ExerciseCard
          key={exercise.key}
          exercise={exercise}
          // A log in the form can be older than the summary's sets and records.
          summary={actions.checklist ? summaries.get(exercise.exerciseId) : undefined}
          isNext={exercise === nextExercise}
          actions={actions}
          onOpenMenu={setMenu}
        />
      ))}
      <AddExercisesButton exerciseCount={exercises.length} onAdd={addExercises} />
      {menu && menuExercise && (
        <ExerciseMenu
          page={menu.page}
          exercise={menuExercise}
          exercises={exercises}
          actions={actions}
          onOpenPage={(page) => setMenu({ ...menu, page })}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}
