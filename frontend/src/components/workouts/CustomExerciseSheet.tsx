import { EQUIPMENT } from '@fuelmark/domain/accounts';
import {
  type CustomExercise,
  customExerciseSchema,
  customExercisesCollection,
  type ExerciseReference,
  MUSCLES,
  toExerciseReference,
  TRACKING_TYPES,
} from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClientId } from '../../hooks/app/useClientId';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useSyncedWriter } from '../../hooks/sync/useSyncedWriter';
import { formatEquipment } from '../../i18n/formatWorkout';
import { Button, ChipBar, ChipGroup, FormTextField, Section, Sheet } from '../ui';

const formSchema = customExerciseSchema.omit({ id: true, editedAt: true });

interface CustomExerciseSheetProps {
  /** The exercise to edit. Without it, the sheet creates one. */
  exercise?: CustomExercise;
  initialName?: string;
  onSave?: (exercise: ExerciseReference) => void;
  onClose: () => void;
}

export function CustomExerciseSheet({
  exercise,
  initialName = '',
  onSave,
  onClose,
}: CustomExerciseSheetProps): ReactElement {
  const { t } = useTranslation('workouts');
  const newId = useClientId();
  const { saveRecord, deleteWithUndo } = useSyncedWriter(customExercisesCollection);
  const { control, handleSubmit, formState } = useZodForm(
    formSchema,
    exercise ?? { name: initialName, tracking: 'loadAndReps', primaryMuscles: [], equipment: [] },
  );
  const tracking = useController({ control, name: 'tracking' }).field;
  const muscles = useController({ control, name: 'primaryMuscles' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;

  const saveExercise = handleSubmit(async (values) => {
    const draft = { ...values, id: exercise?.id ?? newId };
    if (!(await saveRecord(draft))) return;
    onClose();
    onSave?.(toExerciseReference(draft));
  });

  return (
    <Sheet
      title={t(exercise ? 'customExercise.editTitle' : 'customExercise.createTitle')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('customExercise.name')} />
      <Section title={t('customExercise.trackingTitle')}>
        <ChipBar
          options={TRACKING_TYPES}
          getLabel={(option) => t(`customExercise.tracking.${option}`)}
          value={tracking.value}
          onChange={tracking.onChange}
        />
      </Section>
      <Section title={t('customExercise.musclesTitle')}>
        <ChipGroup
          options={MUSCLES}
          getLabel={(muscle) => t(`muscles.${muscle}`)}
          value={muscles.value}
          onChange={muscles.onChange}
        />
      </Section>
      <Section title={t('customExercise.equipmentTitle')}>
        <ChipGroup
          options={EQUIPMENT}
          getLabel={(item) => formatEquipment([item])}
          value={equipment.value}
          onChange={equipment.onChange}
        />
      </Section>
      <Button
        label={t('customExercise.save')}
        isLoading={formState.isSubmitting}
        onPress={saveExercise}
      />
      {exercise && (
        <Button
          variant="danger"
          label={t('customExercise.delete')}
          onPress={async () =>
            (await deleteWithUndo(exercise, t('customExercise.deleted'))) && onClose()
          }
        />
      )}
    </Sheet>
  );
}
