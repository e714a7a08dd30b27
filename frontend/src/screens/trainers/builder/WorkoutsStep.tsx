import { type ProgramWorkout, removeWorkout } from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
} from '../../../components/ui';
import { formatWorkoutSize } from '../../../i18n/formatProgram';
import { SavedWorkoutsButton } from './SavedWorkoutsButton';
import type { ProgramEditor } from './useProgramEditor';

export function WorkoutsStep({ editor }: { editor: ProgramEditor }): ReactElement {
  const { t } = useTranslation('trainers');
  const { workouts } = editor.program;
  return (
    <>
      {workouts.length > 0 && (
        <ListCard>
          {workouts.map((workout) => (
            <WorkoutRow key={workout.id} editor={editor} workout={workout} />
          ))}
        </ListCard>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('builder.addWorkout')}
        onPress={() =>
          editor.addWorkout({
            title: t('builder.newWorkout', { number: workouts.length + 1 }),
            blocks: [],
          })
        }
      />
      <SavedWorkoutsButton onSelect={({ title, blocks }) => editor.addWorkout({ title, blocks })} />
    </>
  );
}

function WorkoutRow({
  editor,
  workout,
}: {
  editor: ProgramEditor;
  workout: ProgramWorkout;
}): ReactElement {
  const { t } = useTranslation(['trainers', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = workout.title.trim();
  const name = title || t('builder.untitledWorkout');
  const isComplete = title !== '' && workout.blocks.length > 0;

  function removeWithUndo(): void {
    editor.setProgram(removeWorkout(editor.program, workout.id));
    editor.offerUndo(t('builder.removed', { name }));
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={formatWorkoutSize(workout)}
        leading={
          isComplete ? (
            <IconTile icon="barbell" />
          ) : (
            <IconTile icon="alert-circle" color="warning" />
          )
        }
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            variant="muted"
            label={t('optionsFor', { name })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        onPress={() => editor.openWorkout(workout.id)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          actions={[
            {
              label: t('programs.duplicate'),
              icon: 'copy-outline',
              onPress: () =>
                editor.addWorkout({ ...workout, title: t('programs.copyName', { name }) }),
            },
            {
              label: t('common:remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: removeWithUndo,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
