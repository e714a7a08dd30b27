import { findExerciseById } from '@fuelmark/domain/exercises';
import {
  appendExercises,
  changeExerciseUnit,
  DISTANCE_UNITS,
  type DraftExercise,
  moveItem,
  removeByKey,
  updateByKey,
} from '@fuelmark/domain/workoutDrafts';
import { TRACKED_FIELDS } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ui';
import { listOrderActions } from '../../../components/workouts/listOrderActions';
import { useAppNavigation } from '../../../navigation/routes';
import { showUndoToast } from '../../../store/toast';
import type { EditorActions } from './editorActions';

export type MenuPage = 'actions' | 'guide' | 'plates' | 'rest' | 'swap';

export interface ExerciseActionSheetProps {
  exercise: DraftExercise;
  exercises: readonly DraftExercise[];
  actions: EditorActions;
  onOpenPage: (page: MenuPage) => void;
  onClose: () => void;
}

export function ExerciseActionSheet({
  exercise,
  exercises,
  actions: { checklist, updateExercises },
  onOpenPage,
  onClose,
}: ExerciseActionSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const { key, exerciseId, name, tracking } = exercise;
  const index = exercises.indexOf(exercise);
  const catalogExercise = findExerciseById(exerciseId);
  const hasLoad = TRACKED_FIELDS[tracking].includes('load');
  const hasDistance = TRACKED_FIELDS[tracking].includes('distance');
  const canUseBarbell = catalogExercise?.equipment.includes('barbell') ?? hasLoad;
  const otherUnit = exercise.unit === 'kg' ? 'lb' : 'kg';
  const otherUnitName = t(`units.${hasLoad ? otherUnit : DISTANCE_UNITS[otherUnit]}`);

  function switchUnit(): void {
    updateExercises((drafts) =>
      updateByKey(drafts, key, (draft) => changeExerciseUnit(draft, otherUnit)),
    );
  }

  function restoreExercise(): void {
    updateExercises((drafts) =>
      moveItem(appendExercises(drafts, [exercise]), drafts.length, index),
    );
  }

  function removeExercise(): void {
    updateExercises((drafts) => removeByKey(drafts, key));
    showUndoToast(t('exerciseMenu.removed', { name }), restoreExercise);
  }

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        catalogExercise !== null && {
          label: t('guide.title'),
          icon: 'information-circle-outline',
          onPress: () => onOpenPage('guide'),
        },
        {
          label: t('exerciseMenu.progress'),
          icon: 'trending-up',
          onPress: () => navigation.navigate('ExerciseProgress', { exerciseId, name, tracking }),
        },
        canUseBarbell && {
          label: t('plates.title'),
          icon: 'calculator-outline',
          onPress: () => onOpenPage('plates'),
        },
        checklist !== null && {
          label: t('rest.title'),
          icon: 'timer-outline',
          onPress: () => onOpenPage('rest'),
        },
        (hasLoad || hasDistance) && {
          label: t('exerciseMenu.switchUnit', { unit: otherUnitName }),
          icon: 'scale-outline',
          onPress: switchUnit,
        },
        checklist !== null && {
          label: t('exerciseMenu.swap'),
          icon: 'swap-horizontal',
          onPress: () => onOpenPage('swap'),
        },
        ...listOrderActions({
          index,
          exerciseCount: exercises.length,
          onMove: (toIndex) => updateExercises((drafts) => moveItem(drafts, index, toIndex)),
          onRemove: removeExercise,
        }),
      ]}
    />
  );
}
