import { createBlock, moveItem } from '@fuelmark/domain/workoutDrafts';
import type { WorkoutBlock } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseDefaults } from '../../hooks/workouts/useExerciseDefaults';
import { formatRest } from '../../i18n/formatWorkout';
import { ActionSheet, IconButton, ListCard, Stack } from '../ui';
import { AddExercisesButton } from './AddExercisesButton';
import { BlockSheet } from './BlockSheet';
import { listOrderActions } from './listOrderActions';
import { WorkoutBlockRow } from './WorkoutBlockRow';

interface BlockListEditorProps {
  blocks: readonly WorkoutBlock[];
  onChange: (blocks: WorkoutBlock[]) => void;
}

interface OpenSheet {
  name: 'form' | 'menu';
  block: WorkoutBlock;
  index: number;
}

/** Adds, edits, reorders and removes the exercises of a planned workout. */
export function BlockListEditor({ blocks, onChange }: BlockListEditorProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const getDefaults = useExerciseDefaults();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <Stack>
      {blocks.length > 0 && (
        <ListCard>
          {blocks.map((block, index) => (
            <WorkoutBlockRow
              key={`${index} ${block.exerciseId}`}
              block={block}
              note={formatRest(block.restSeconds)}
              onPress={() => setSheet({ name: 'form', block, index })}
              trailing={
                <IconButton
                  icon="ellipsis-horizontal"
                  variant="muted"
                  label={t('exerciseMenu.open', { name: block.name })}
                  onPress={() => setSheet({ name: 'menu', block, index })}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <AddExercisesButton
        exerciseCount={blocks.length}
        onAdd={(added) =>
          onChange([...blocks, ...added.map((item) => createBlock(item, getDefaults(item)))])
        }
      />
      {sheet?.name === 'form' && (
        <BlockSheet
          block={sheet.block}
          onSave={(saved) =>
            onChange(blocks.map((block, index) => (index === sheet.index ? saved : block)))
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'menu' && (
        <ActionSheet
          title={sheet.block.name}
          actions={[
            {
              label: t('common:edit'),
              icon: 'create-outline',
              onPress: () => setSheet({ ...sheet, name: 'form' }),
            },
            ...listOrderActions({
              index: sheet.index,
              exerciseCount: blocks.length,
              onMove: (toIndex) => onChange(moveItem(blocks, sheet.index, toIndex)),
              onRemove: () => onChange(blocks.filter((_, index) => index !== sheet.index)),
            }),
          ]}
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}
