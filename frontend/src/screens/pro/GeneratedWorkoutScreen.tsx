import type { GeneratedDraft } from '@fuelmark/domain/pro';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ButtonRow,
  Header,
  IconButton,
  Screen,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useHaptics } from '../../hooks/app/useHaptics';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import {
  useGenerateWorkoutMutation,
  useSaveGeneratedWorkoutMutation,
  useSwapExerciseMutation,
} from '../../hooks/pro/useGeneratedWorkouts';
import { useProGate } from '../../hooks/pro/useProGate';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { DraftSections } from './DraftSections';
import { DraftSummary } from './DraftSummary';
import { GenerationNotice } from './GenerationNotice';

export function GeneratedWorkoutScreen({ route }: ScreenProps<'GeneratedWorkout'>): ReactElement {
  const { t } = useTranslation(['pro', 'common']);
  const playHaptic = useHaptics();
  const isOnline = useIsOnline();
  const { runWithPro } = useProGate();
  const startWorkout = useStartWorkout();
  const generation = useGenerateWorkoutMutation();
  const swap = useSwapExerciseMutation();
  const save = useSaveGeneratedWorkoutMutation();
  const [draft, setDraft] = useState<GeneratedDraft>(route.params.draft);
  const savedWorkoutId = save.variables?.draftId === draft.id ? save.data?.workoutId : undefined;
  const canSendRequest = isOnline && !generation.isPending && !swap.isPending && !save.isPending;

  function regenerateWorkout(minutes: number): void {
    const input = { request: { ...draft.inputs, minutes }, previousDraftId: draft.id };
    runWithPro(() => generation.mutate(input, { onSuccess: (result) => setDraft(result) }));
  }

  function swapExercise(blockIndex: number): void {
    const input = { draftId: draft.id, blockIndex };
    generation.reset();
    runWithPro(() => swap.mutate(input, { onSuccess: (result) => setDraft(result) }));
  }

  function confirmSave(): void {
    playHaptic('success');
    showToast({ message: t('workout.savedMessage') });
  }

  function saveWorkout(): void {
    runWithPro(() => save.mutate({ draftId: draft.id }, { onSuccess: confirmSave }));
  }

  const saveControl = savedWorkoutId ? (
    <Badge icon="checkmark" color="success" label={t('workout.saved')} />
  ) : (
    <Button
      variant="link"
      label={t('common:save')}
      isLoading={save.isPending}
      isDisabled={!canSendRequest}
      onPress={saveWorkout}
    />
  );

  return (
    <Screen
      header={<Header title={t('workout.title')} trailing={saveControl} />}
      footer={
        <>
          <GenerationNotice error={generation.error} onUseMinutes={regenerateWorkout} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="refresh"
              label={t('workout.regenerate')}
              isLoading={generation.isPending}
              isDisabled={!canSendRequest}
              onPress={() => regenerateWorkout(draft.inputs.minutes)}
            />
            <Button
              icon="play"
              label={t('workout.start')}
              isDisabled={generation.isPending || swap.isPending}
              onPress={() => startWorkout(draft, savedWorkoutId)}
            />
          </ButtonRow>
        </>
      }
    >
      <DraftSummary workout={draft} />
      {generation.isPending ? (
        <SkeletonRows count={draft.blocks.length} />
      ) : (
        <DraftSections
          workout={draft}
          renderBlockAction={({ name }, blockIndex) => (
            <IconButton
              icon="swap-horizontal"
              variant="muted"
              haptic="light"
              label={t('workout.swap', { name })}
              isLoading={swap.isPending && swap.variables.blockIndex === blockIndex}
              isDisabled={!canSendRequest}
              onPress={() => swapExercise(blockIndex)}
            />
          )}
        />
      )}
      <Text variant="caption" align="center">
        {t('workout.recovery')} {t(`workout.selectors.${draft.inputs.selector}`)}
      </Text>
    </Screen>
  );
}
