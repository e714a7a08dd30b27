import {
  appendExercises,
  buildLogFromForm,
  createDraftFromLog,
  createLogIdentity,
  logFormSchema,
  untimedLogFormSchema,
} from '@fuelmark/domain/workoutDrafts';
import { getLogTotals } from '@fuelmark/domain/workoutProgress';
import { workoutLogsCollection } from '@fuelmark/domain/workouts';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/calendar/DateField';
import {
  Button,
  Columns,
  FormTextField,
  Header,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useClientId } from '../../../hooks/app/useClientId';
import { useNow, useToday } from '../../../hooks/app/useClock';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { useExerciseDefaults } from '../../../hooks/workouts/useExerciseDefaults';
import type { ScreenProps } from '../../../navigation/routes';
import { ExerciseList } from '../editor/ExerciseList';
import { validateSets } from '../editor/validateSets';

export function LogWorkoutScreen({ route }: ScreenProps<'LogWorkout'>): ReactElement {
  const { t } = useTranslation('workouts');
  const log = route.params?.log;
  const newId = useClientId();
  const now = useNow();
  const today = useToday();
  const getDefaults = useExerciseDefaults();
  const { saveRecord } = useSyncedWriter(workoutLogsCollection);

  const storedMinutes = log && getLogTotals(log).minutes;
  const schema = storedMinutes === 0 ? untimedLogFormSchema : logFormSchema;
  const { control, handleSubmit, formState } = useZodForm(schema, {
    title: log?.title ?? t('defaultTitle'),
    date: log?.date ?? route.params?.date ?? today,
    minutes: storedMinutes ? String(storedMinutes) : '',
    notes: log?.notes ?? '',
  });
  const date = useController({ control, name: 'date' }).field;
  const [initialExercises] = useState(() =>
    appendExercises(
      [],
      log?.exercises.map((item) => createDraftFromLog(item, getDefaults(item))) ?? [],
    ),
  );
  const [exercises, setExercises] = useState(initialExercises);
  const editorActions = useMemo(() => ({ updateExercises: setExercises, checklist: null }), []);
  const { discardSheet, closeForm } = useDiscardGuard(
    formState.isDirty || exercises !== initialExercises,
  );

  const saveLog = handleSubmit(async (values) => {
    if (!validateSets(exercises)) return;
    const identity = log ?? createLogIdentity(newId, values.minutes, now);
    if (!(await saveRecord(buildLogFromForm(identity, values, exercises)))) return;
    closeForm(t('form.saved'));
  });

  return (
    <Screen
      header={<Header title={t(log ? 'form.editTitle' : 'form.createTitle')} backAction="close" />}
      footer={
        <Button label={t('form.save')} isLoading={formState.isSubmitting} onPress={saveLog} />
      }
    >
      <FormTextField control={control} name="title" label={t('titleField')} selectTextOnFocus />
      <Columns gap="md" weights={[3, 2]}>
        <DateField date={date.value} onChange={date.onChange} />
        <FormTextField
          control={control}
          name="minutes"
          label={t('form.duration')}
          unit={t('form.minutesUnit')}
          keyboardType="number-pad"
        />
      </Columns>
      <Section title={t('form.exercises')}>
        {exercises.length === 0 && <Text color="secondaryText">{t('form.exercisesHint')}</Text>}
      </Section>
      <ExerciseList exercises={exercises} actions={editorActions} />
      <FormTextField control={control} name="notes" label={t('notes')} multiline />
      {discardSheet}
    </Screen>
  );
}
