import {
  type ManualFood,
  manualFoodFormSchema,
  type MealEntry,
  toManualFoodForm,
} from '@fuelmark/domain/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet } from '../../../components/ui';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { MacroFields } from '../MacroFields';

interface EntryValuesSheetProps {
  entry: MealEntry;
  onSave: (food: ManualFood) => unknown;
  onClose: () => void;
}

export function EntryValuesSheet({ entry, onSave, onClose }: EntryValuesSheetProps): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const { control, formState, handleSubmit } = useZodForm(
    manualFoodFormSchema,
    toManualFoodForm(entry),
  );
  return (
    <Sheet title={t('entry.editValues')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('quickAdd.name')}
        placeholder={entry.name}
      />
      <MacroFields control={control} kcalFieldProps={{ hint: t('entry.valuesHint') }} />
      <Button
        label={t('common:save')}
        onPress={handleSubmit(({ name, macros }) => onSave({ name: name || entry.name, macros }))}
      />
    </Sheet>
  );
}
