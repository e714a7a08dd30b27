import {
  type NutritionFacts,
  nutritionFormSchema,
  toNutritionForm,
} from '@fuelmark/domain/nutrition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../hooks/app/useZodForm';
import { formatServing, joinDetails } from '../../i18n/format';
import { MacroStrip } from '../MacroStrip';
import { NutritionFields } from '../forms/NutritionFields';
import {
  Button,
  ButtonRow,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Text,
  TouchableCard,
} from '../ui';
import { NutritionPanelReader } from './NutritionPanelReader';

interface NutritionFactsFieldProps {
  value: NutritionFacts | null;
  onChange: (facts: NutritionFacts | null) => void;
}

/** Optional nutrition facts, edited in a sheet. */
export function NutritionFactsField({ value, onChange }: NutritionFactsFieldProps): ReactElement {
  const { t } = useTranslation('scan');
  const [isEditing, setIsEditing] = useState(false);

  function saveFacts(facts: NutritionFacts | null): void {
    onChange(facts);
    setIsEditing(false);
  }

  return (
    <>
      {value ? (
        <TouchableCard label={t('nutrition.edit')} onPress={() => setIsEditing(true)}>
          <Row>
            <Text variant="label" isFlexible>
              {joinDetails(t('detail.perServing'), formatServing(value))}
            </Text>
            <Icon name="create-outline" color="accentText" />
          </Row>
          <MacroStrip macros={value.macrosPerServing} />
        </TouchableCard>
      ) : (
        <ListCard>
          <ListRow
            title={t('nutrition.add')}
            subtitle={t('nutrition.addHint')}
            leading={<IconTile icon="camera" color="info" />}
            hasChevron
            onPress={() => setIsEditing(true)}
          />
        </ListCard>
      )}
      {isEditing && (
        <NutritionSheet value={value} onChange={saveFacts} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function NutritionSheet({
  value,
  onChange,
  onClose,
}: NutritionFactsFieldProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { control, formState, handleSubmit, reset } = useZodForm(
    nutritionFormSchema,
    toNutritionForm(value),
  );
  return (
    <Sheet title={t('nutrition.title')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <NutritionPanelReader
        onRead={(facts) => reset(toNutritionForm(facts), { keepDefaultValues: true })}
      />
      <NutritionFields control={control} />
      <ButtonRow>
        {value && (
          <Button variant="secondary" label={t('common:remove')} onPress={() => onChange(null)} />
        )}
        <Button label={t('common:done')} onPress={handleSubmit((facts) => onChange(facts))} />
      </ButtonRow>
    </Sheet>
  );
}
