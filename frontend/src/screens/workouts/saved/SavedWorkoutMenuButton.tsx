import { type Workout, workoutsCollection } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet, IconButton } from '../../../components/ui';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { useAppNavigation } from '../../../navigation/routes';

export function SavedWorkoutMenuButton({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const { deleteRecord, deleteWithUndo } = useSyncedWriter(workoutsCollection);
  const [sheet, setSheet] = useState<'menu' | 'confirmation' | null>(null);
  // Only the server writes the other origins, so they can be neither edited nor restored.
  const isManual = workout.origin === 'manual';

  async function deleteWorkout(): Promise<void> {
    navigation.goBack();
    await (isManual ? deleteWithUndo(workout, t('log.deleted')) : deleteRecord(workout.id));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('log.options')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={workout.title}
          onClose={() => setSheet(null)}
          actions={[
            {
              label: t(isManual ? 'form.editTitle' : 'saved.editCopy'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('EditSavedWorkout', { workout }),
            },
            workout.origin !== 'program' && {
              label: t('log.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: isManual ? deleteWorkout : () => setSheet('confirmation'),
            },
          ]}
        />
      )}
      {sheet === 'confirmation' && (
        <ConfirmSheet
          title={t('saved.deleteTitle')}
          message={t('saved.deleteMessage')}
          confirmLabel={t('log.delete')}
          onConfirm={deleteWorkout}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
