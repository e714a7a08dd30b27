import { findExerciseById } from '@fuelmark/domain/exercises';
import {
  createDraftExercise,
  getSetText,
  swapDraftExercise,
  updateByKey,
} from '@fuelmark/domain/workoutDrafts';
import type { ExerciseReference } from '@fuelmark/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/ui';
import { ExerciseGuideSheet } from '../../../components/workouts/ExerciseGuideSheet';
import { ExercisePicker } from '../../../components/workouts/ExercisePicker';
import { RestOptions } from '../../../components/workouts/RestOptions';
import { useAccountStore } from '../../../hooks/app/useAccountStore';
import { useExerciseDefaults } from '../../../hooks/workouts/useExerciseDefaults';
import { getPreferencesStore } from '../../../store/preferences';
import { PlateCalculatorSheet } from '../plates/PlateCalculatorSheet';
import {
  ExerciseActionSheet,
  type ExerciseActionSheetProps,
  type MenuPage,
} from './ExerciseActionSheet';

export interface OpenMenu {
  exerciseKey: number;
  page: MenuPage;
}

/** An exercise's menu, or the sheet that one of its actions opened. */
export function ExerciseMenu({
  page,
  ...props
}: ExerciseActionSheetProps & { page: MenuPage }): ReactNode {
  const { exercise, actions, onClose } = props;
  const { t } = useTranslation('workouts');
  const preferencesStore = useAccountStore(getPreferencesStore);
  const getDefaults = useExerciseDefaults();
  const { key, exerciseId, sets, unit } = exercise;

  function changeRest(restSeconds: number): void {
    actions.updateExercises((drafts) =>
      updateByKey(drafts, key, (draft) => ({ ...draft, restSeconds })),
    );
    preferencesStore.setState(({ restSecondsByExerciseId }) => ({
      restSecondsByExerciseId: { ...restSecondsByExerciseId, [exerciseId]: restSeconds },
    }));
    onClose();
  }

  function swapExercise([reference]: ExerciseReference[]): void {
    if (!reference) return;
    const replacement = createDraftExercise(reference, getDefaults(reference));
    actions.updateExercises((drafts) => swapDraftExercise(drafts, key, replacement));
  }

  switch (page) {
    case 'actions':
      return <ExerciseActionSheet {...props} />;
    case 'swap':
      return <ExercisePicker isSingle onSelect={swapExercise} onClose={onClose} />;
    case 'rest':
      return (
        <Sheet title={t('rest.title')} onClose={onClose}>
          <RestOptions restSeconds={exercise.restSeconds} onChange={changeRest} />
        </Sheet>
      );
    case 'guide': {
      const catalogExercise = findExerciseById(exerciseId);
      return catalogExercise && <ExerciseGuideSheet exercise={catalogExercise} onClose={onClose} />;
    }
    case 'plates': {
      const set = sets.find(({ isCompleted }) => !isCompleted) ?? sets.at(-1);
      return (
        <PlateCalculatorSheet
          unit={unit}
          initialText={set && getSetText(set, 'load', unit)}
          onClose={onClose}
        />
      );
    }
  }
}
