import {
  findWorkout,
  listScheduledWorkoutIds,
  type ProgramWorkout,
  upsertWorkout,
} from '@fuelmark/domain/programs';
import { workoutTitleSchema } from '@fuelmark/domain/workouts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldError,
  Header,
  Notice,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../components/ui';
import { BlockListEditor } from '../../../components/workouts/BlockListEditor';
import { useProgramDraft } from '../../../hooks/trainers/useProgramDrafts';
import { formatWorkoutSize } from '../../../i18n/formatProgram';
import { getValidationMessage } from '../../../i18n/messages';
import type { ScreenProps } from '../../../navigation/routes';

export function ProgramWorkoutScreen({
  navigation,
  route,
}: ScreenProps<'ProgramWorkout'>): ReactNode {
  const { t } = useTranslation(['trainers', 'common']);
  const { programId, workoutId } = route.params;
  const { storedDraft: draft, storeDraft } = useProgramDraft(programId);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const workout = draft && findWorkout(draft.program.workouts, workoutId);
  if (!draft || !workout) return null;

  const dayCount = listScheduledWorkoutIds(draft.program.weeks).filter(
    (id) => id === workoutId,
  ).length;
  const titleError = workoutTitleSchema.safeParse(workout.title).error?.issues[0]?.message;
  const isEmpty = workout.blocks.length === 0;

  const updateWorkout = (changes: Partial<ProgramWorkout>): void =>
    storeDraft({ ...draft, program: upsertWorkout(draft.program, { ...workout, ...changes }) });

  function finishEditing(): void {
    if (titleError || isEmpty) setAreErrorsShown(true);
    else navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={t('builder.editWorkout')} />}
      footer={<Button label={t('common:done')} onPress={finishEditing} />}
    >
      {dayCount > 1 && <Notice message={t('builder.sharedWorkout', { count: dayCount })} />}
      <TextField
        label={t('builder.workoutName')}
        value={workout.title}
        onChangeText={(title) => updateWorkout({ title })}
        error={areErrorsShown ? getValidationMessage(titleError) : undefined}
        selectTextOnFocus
      />
      <Section
        title={t('builder.exercises')}
        trailing={!isEmpty && <Text variant="caption">{formatWorkoutSize(workout)}</Text>}
      >
        <BlockListEditor blocks={workout.blocks} onChange={(blocks) => updateWorkout({ blocks })} />
        {areErrorsShown && isEmpty && <FieldError message={t('validation.programWorkoutEmpty')} />}
      </Section>
    </Screen>
  );
}
