import { buildManualWorkout, createBlockFromLog } from '@fuelmark/domain/workoutDrafts';
import {
  type WorkoutLog,
  workoutLogsCollection,
  workoutsCollection,
} from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../components/ui';
import { useClientId } from '../../../hooks/app/useClientId';
import { useNow } from '../../../hooks/app/useClock';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { useExerciseDefaults } from '../../../hooks/workouts/useExerciseDefaults';
import { useAppNavigation } from '../../../navigation/routes';
import { showToast } from '../../../store/toast';

export function LogMenuButton({ log }: { log: WorkoutLog }): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const workoutId = useClientId();
  const now = useNow();
  const getDefaults = useExerciseDefaults();
  const logWriter = useSyncedWriter(workoutLogsCollection);
  const workoutWriter = useSyncedWriter(workoutsCollection);
  const [isOpen, setIsOpen] = useState(false);

  async function saveAsWorkout(): Promise<void> {
    const blocks = log.exercises.map((item) => createBlockFromLog(item, getDefaults(item)));
    const workout = buildManualWorkout({ id: workoutId, title: log.title, blocks, createdAt: now });
    if (await workoutWriter.saveRecord(workout)) showToast({ message: t('log.savedAsWorkout') });
  }

  async function deleteLog(): Promise<void> {
    navigation.goBack();
    await logWriter.deleteWithUndo(log, t('log.deleted'));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('log.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={log.title}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t('form.editTitle'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('LogWorkout', { log }),
            },
            log.exercises.length > 0 && {
              label: t('log.saveAsWorkout'),
              icon: 'bookmark-outline',
              onPress: saveAsWorkout,
            },
            {
              label: t('log.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteLog,
            },
          ]}
        />
      )}
    </>
  );
}
