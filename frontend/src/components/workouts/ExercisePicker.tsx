import {
  type ExerciseFilter,
  isCatalogExercise,
  type LibraryExercise,
} from '@fuelmark/domain/exerciseSearch';
import { type ExerciseReference, toExerciseReference } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useExerciseSearch } from '../../hooks/workouts/useExerciseSearch';
import { Button, EmptyState, FixedScreen, FullScreenSheet, Header, List } from '../ui';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseFilterBar } from './ExerciseFilterBar';
import { ExerciseGuideSheet } from './ExerciseGuideSheet';
import { ExerciseOption } from './ExerciseOption';

const NO_FILTER: ExerciseFilter = { query: '', group: 'all', equipment: 'any' };

interface ExercisePickerProps {
  /** Receives the exercises in the order of selection. `onClose` is called after it. */
  onSelect: (exercises: ExerciseReference[]) => void;
  onClose: () => void;
  /** The first tap selects and closes. */
  isSingle?: boolean;
}

/** The catalog and the user's own exercises, over the whole screen while it is mounted. */
export function ExercisePicker(props: ExercisePickerProps): ReactElement {
  return (
    <FullScreenSheet onClose={props.onClose}>
      <PickerContent {...props} />
    </FullScreenSheet>
  );
}

function PickerContent({ onSelect, onClose, isSingle = false }: ExercisePickerProps): ReactElement {
  const { t } = useTranslation('workouts');
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [inspected, setInspected] = useState<LibraryExercise | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const { exercises, recentIds, findExercise } = useExerciseSearch(filter);
  // A custom exercise can be edited or deleted after it is selected.
  const selection = selectedIds.flatMap((id) => findExercise(id) ?? []).map(toExerciseReference);

  function submitSelection(references: ExerciseReference[]): void {
    Keyboard.dismiss();
    onSelect(references);
    onClose();
  }

  function toggleExercise(reference: ExerciseReference): void {
    if (isSingle) return submitSelection([reference]);
    const { exerciseId } = reference;
    const otherIds = selectedIds.filter((id) => id !== exerciseId);
    setSelectedIds(selectedIds.includes(exerciseId) ? otherIds : [...selectedIds, exerciseId]);
  }

  const createAction = {
    label: t('customExercise.createTitle'),
    onPress: () => setIsCreating(true),
  };
  return (
    <FixedScreen
      header={
        <Header
          title={t('picker.title')}
          backAction="close"
          onBack={onClose}
          trailing={
            <Button
              variant="link"
              icon="add"
              label={t('picker.create')}
              accessibilityLabel={createAction.label}
              onPress={createAction.onPress}
            />
          }
        />
      }
      footer={
        !isSingle && (
          <Button
            label={t('picker.add', { count: selection.length })}
            isDisabled={selection.length === 0}
            onPress={() => submitSelection(selection)}
          />
        )
      }
    >
      <ExerciseFilterBar filter={filter} onChange={setFilter} />
      <List
        // A new list starts at its top, where the best match is.
        key={`${filter.group} ${filter.equipment} ${filter.query === ''}`}
        items={exercises}
        renderItem={(exercise) => (
          <ExerciseOption
            exercise={exercise}
            isRecent={recentIds.includes(exercise.id)}
            isSelected={selectedIds.includes(exercise.id)}
            onToggle={() => toggleExercise(toExerciseReference(exercise))}
            onInspect={() => setInspected(exercise)}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
            action={{ ...createAction, icon: 'add' }}
          />
        }
      />
      {isCreating && (
        <CustomExerciseSheet
          initialName={filter.query}
          onSave={toggleExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
      {inspected &&
        (isCatalogExercise(inspected) ? (
          <ExerciseGuideSheet exercise={inspected} onClose={() => setInspected(null)} />
        ) : (
          <CustomExerciseSheet exercise={inspected} onClose={() => setInspected(null)} />
        ))}
    </FixedScreen>
  );
}
