import { buildDefaultWorkoutRequest } from '@fuelmark/domain/pro';
import type { WorkoutRequest } from '@fuelmark/domain/workouts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen } from '../../components/ui';
import { useUser } from '../../hooks/accounts/useUser';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useGenerateWorkoutMutation } from '../../hooks/pro/useGeneratedWorkouts';
import { useProGate } from '../../hooks/pro/useProGate';
import type { ScreenProps } from '../../navigation/routes';
import { GenerationNotice } from './GenerationNotice';
import { WorkoutRequestFields } from './WorkoutRequestFields';

export function GenerateScreen({ navigation }: ScreenProps<'Generate'>): ReactElement {
  const { t } = useTranslation('pro');
  const user = useUser();
  const isOnline = useIsOnline();
  const { runWithPro } = useProGate();
  const generation = useGenerateWorkoutMutation();
  const [request, setRequest] = useState(() => buildDefaultWorkoutRequest(user));

  function changeRequest(changes: Partial<WorkoutRequest>): void {
    setRequest((current) => ({ ...current, ...changes }));
    // Also drops a pending result, which would ignore a sore area that was just added.
    generation.reset();
  }

  function generateWorkout(): void {
    generation.mutate(
      { request, previousDraftId: null },
      { onSuccess: (draft) => navigation.navigate('GeneratedWorkout', { draft }) },
    );
  }

  return (
    <Screen
      header={<Header title={t('generate.title')} />}
      footer={
        <>
          <GenerationNotice
            error={generation.error}
            onUseMinutes={(minutes) => changeRequest({ minutes })}
          />
          <Button
            icon="sparkles"
            label={t('generate.submit')}
            isLoading={generation.isPending}
            isDisabled={!isOnline}
            onPress={() => runWithPro(generateWorkout)}
          />
        </>
      }
    >
      <WorkoutRequestFields request={request} onChange={changeRequest} />
    </Screen>
  );
}
