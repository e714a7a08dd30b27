import { type ActiveWorkout, workoutDetailsSchema } from '@fuelmark/domain/workoutDrafts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet } from '../../../components/ui';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useUpdateActiveWorkout } from '../../../hooks/workouts/useActiveWorkout';

interface DetailsSheetProps {
  workout: ActiveWorkout;
  onClose: () => void;
}

export function DetailsSheet({
  workout: { title, notes },
  onClose,
}: DetailsSheetProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const updateWorkout = useUpdateActiveWorkout();
  const { control, handleSubmit, formState } = useZodForm(workoutDetailsSchema, { title, notes });
  const saveDetails = handleSubmit((details) => {
    updateWorkout((workout) => ({ ...workout, ...details }));
    onClose();
  });
  return (
    <Sheet title={t('active.details')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="title" label={t('titleField')} selectTextOnFocus />
      <FormTextField control={control} name="notes" label={t('notes')} multiline />
      <Button label={t('common:save')} onPress={saveDetails} />
    </Sheet>
  );
}
