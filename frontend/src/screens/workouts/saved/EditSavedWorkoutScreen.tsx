import { buildManualWorkout } from '@fuelmark/domain/workoutDrafts';
import {
  estimateWorkoutMinutes,
  workoutContentSchema,
  workoutsCollection,
} from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldError,
  FormTextField,
  Header,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { BlockListEditor } from '../../../components/workouts/BlockListEditor';
import { useClientId } from '../../../hooks/app/useClientId';
import { useNow } from '../../../hooks/app/useClock';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { formatMinutes } from '../../../i18n/formatWorkout';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../store/toast';

const formSchema = workoutContentSchema.pick({ title: true, blocks: true });

export function EditSavedWorkoutScreen({
  navigation,
  route,
}: ScreenProps<'EditSavedWorkout'>): ReactElement {
  const { t } = useTranslation('workouts');
  const source = route.params?.workout;
  const newIdentity = { id: useClientId(), createdAt: useNow() };
  // A generated workout is saved as a copy.
  const isEditing = source?.origin === 'manual';
  const { id, createdAt } = isEditing ? source : newIdentity;
  const playHaptic = useHaptics();
  const { saveRecord } = useSyncedWriter(workoutsCollection);
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    title: source?.title ?? '',
    blocks: source?.blocks ?? [],
  });
  const { field: blocks, fieldState } = useController({ control, name: 'blocks' });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const minutes = estimateWorkoutMinutes(blocks.value);

  const saveWorkout = handleSubmit(async (values) => {
    if (!(await saveRecord(buildManualWorkout({ ...values, id, createdAt })))) return;
    playHaptic('success');
    showToast({ message: t('form.saved') });
    allowExit();
    navigation.popTo('SavedWorkouts');
  });

  return (
    <Screen
      header={
        <Header title={t(isEditing ? 'form.editTitle' : 'saved.create')} backAction="close" />
      }
      footer={
        <Button label={t('form.save')} isLoading={formState.isSubmitting} onPress={saveWorkout} />
      }
    >
      <FormTextField control={control} name="title" label={t('titleField')} />
      <Section
        title={t('form.exercises')}
        trailing={minutes > 0 && <Text variant="caption">{formatMinutes(minutes)}</Text>}
      >
        <BlockListEditor blocks={blocks.value} onChange={blocks.onChange} />
        {fieldState.invalid && <FieldError message={t('saved.exercisesRequired')} />}
      </Section>
      {discardSheet}
    </Screen>
  );
}
