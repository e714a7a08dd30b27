import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, LinkRow, ListCard } from '../../components/ui';
import { useAccountStore } from '../../hooks/app/useAccountStore';
import { useStartPlan } from '../../hooks/workouts/useStartWorkout';
import { useAppNavigation } from '../../navigation/routes';
import { getActiveWorkoutStore } from '../../store/activeWorkout';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function TrainActions(): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const activeWorkoutStore = useAccountStore(getActiveWorkoutStore);
  const startPlan = useStartPlan();

  function startOrResumeWorkout(): void {
    if (activeWorkoutStore.getState().workout) navigation.navigate('ActiveWorkout');
    else startPlan({ title: t(`startTitles.${getDayPeriod()}`), workoutId: null, exercises: [] });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="play"
          iconColor="accentText"
          label={t('train.start')}
          onPress={startOrResumeWorkout}
        />
        <Button
          variant="secondary"
          icon="create-outline"
          iconColor="accentText"
          label={t('form.createTitle')}
          onPress={() => navigation.navigate('LogWorkout')}
        />
      </ButtonRow>
      <ListCard>
        <LinkRow
          icon="bookmark"
          color="accentText"
          title={t('saved.title')}
          onPress={() => navigation.navigate('SavedWorkouts')}
        />
      </ListCard>
    </>
  );
}
