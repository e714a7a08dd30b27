import {
  BODY_AREAS,
  EQUIPMENT,
  GOALS,
  type ProfileAnswers,
  type ProfileForm,
  RESTRICTIONS,
} from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, FormTextField } from '../ui';

export const PROFILE_FIELD_NAMES = [
  'birthYear',
  'goals',
  'restrictions',
  'equipment',
  'injuries',
] as const;

const CHOICE_FIELDS = {
  goals: { options: GOALS, labelsKey: 'goals' },
  restrictions: { options: RESTRICTIONS, labelsKey: 'restrictions' },
  equipment: { options: EQUIPMENT, labelsKey: 'equipment' },
  injuries: { options: BODY_AREAS, labelsKey: 'bodyAreas' },
} as const;

interface ProfileFieldProps {
  control: Control<ProfileForm, unknown, ProfileAnswers>;
  name: (typeof PROFILE_FIELD_NAMES)[number];
}

/** The input of one profile question, without a visible label. */
export function ProfileField({ control, name }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation(['common', 'accounts']);
  if (name === 'birthYear') {
    const label = t('accounts:profileFields.birthYear.label');
    return (
      <FormTextField
        control={control}
        name={name}
        label={label}
        placeholder={label}
        isLabelHidden
        keyboardType="number-pad"
        maxLength={4}
      />
    );
  }
  const { options, labelsKey } = CHOICE_FIELDS[name];
  const labels: Record<string, string> = t(labelsKey, { returnObjects: true });
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <ChipGroup<string>
          options={options}
          getLabel={(option) => labels[option] ?? option}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}
