import {
  blockFormSchema,
  EMPTY_SET,
  formatSetField,
  maskClockText,
} from '@fuelmark/domain/workoutDrafts';
import { TRACKED_FIELDS, type WorkoutBlock } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { Button, Columns, FormTextField, Section, Sheet } from '../ui';
import { RestOptions } from './RestOptions';

interface BlockSheetProps {
  block: WorkoutBlock;
  onSave: (block: WorkoutBlock) => void;
  onClose: () => void;
}

/** Edits one exercise's prescription. */
export function BlockSheet({ block, onSave, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation(['workouts', 'common']);
  const unit = useWeightUnit();
  const fields = TRACKED_FIELDS[block.tracking];
  const prescribedSet = {
    ...EMPTY_SET,
    reps: block.reps,
    seconds: block.seconds,
    load: block.load,
  };
  const { control, handleSubmit, formState } = useZodForm(blockFormSchema, {
    sets: String(block.sets),
    reps: formatSetField(prescribedSet, 'reps', unit),
    seconds: formatSetField(prescribedSet, 'seconds', unit),
    load: formatSetField(prescribedSet, 'load', unit),
    restSeconds: block.restSeconds,
  });
  const { isDirty, dirtyFields } = formState;
  const rest = useController({ control, name: 'restSeconds' }).field;

  const saveBlock = handleSubmit(({ load: value, ...values }) => {
    const typedLoad = value === null ? null : { value, unit };
    onSave({ ...block, ...values, load: dirtyFields.load ? typedLoad : block.load });
    onClose();
  });

  return (
    <Sheet title={block.name} hasUnsavedInput={isDirty} onClose={onClose}>
      <Columns gap="md">
        <FormTextField
          control={control}
          name="sets"
          label={t('block.sets')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        {fields.includes('reps') ? (
          <FormTextField
            control={control}
            name="reps"
            label={t('sets.reps')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        ) : (
          <FormTextField
            control={control}
            name="seconds"
            label={t('sets.seconds')}
            keyboardType="number-pad"
            selectTextOnFocus
            maskText={maskClockText}
          />
        )}
      </Columns>
      {fields.includes('load') && (
        <FormTextField
          control={control}
          name="load"
          label={t('block.load')}
          hint={t('block.loadHint')}
          unit={t(`units.${unit}`)}
          keyboardType="decimal-pad"
        />
      )}
      <Section title={t('rest.title')}>
        <RestOptions restSeconds={rest.value} onChange={rest.onChange} />
      </Section>
      <Button label={t('common:done')} onPress={saveBlock} />
    </Sheet>
  );
}
