import { MAX_SPECIALTY_COUNT, type ProfileDetails, SPECIALTIES } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  FieldError,
  FormTextField,
  ListCard,
  Section,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useLocationMutation } from '../../../hooks/directory/useDirectory';
import { getValidationMessage } from '../../../i18n/messages';
import { LocationErrorNotice } from '../LocationErrorNotice';

/** The fields of profileDetailsSchema. They need a FormProvider. */
export function ProfileDetailsFields(): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'form' });
  const { control } = useFormContext<ProfileDetails>();
  return (
    <>
      <FormTextField
        control={control}
        name="city"
        label={t('city')}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <LocationField />
      <FormTextField
        control={control}
        name="bio"
        label={t('bio')}
        placeholder={t('bioExample')}
        multiline
      />
      <SpecialtiesField />
    </>
  );
}

function LocationField(): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'form' });
  const { field } = useController<ProfileDetails, 'location'>({ name: 'location' });
  const location = useLocationMutation();
  const hintKey = field.value ? 'locationSetHint' : 'locationHint';

  function setLocationShared(isShared: boolean): void {
    if (!isShared) return field.onChange(null);
    location.mutate(undefined, { onSuccess: (coordinates) => field.onChange(coordinates) });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('location')}
          subtitle={t(location.isPending ? 'locating' : hintKey)}
          value={field.value !== null || location.isPending}
          isDisabled={location.isPending}
          onChange={setLocationShared}
        />
      </ListCard>
      <LocationErrorNotice error={location.error} />
    </>
  );
}

function SpecialtiesField(): ReactElement {
  const { t } = useTranslation('directory');
  const { field, fieldState } = useController<ProfileDetails, 'specialties'>({
    name: 'specialties',
  });
  const count = field.value.length;
  const error = getValidationMessage(fieldState.error?.message);
  return (
    <Section
      title={t('profile.specialties')}
      trailing={
        <Text variant="caption" color={count > MAX_SPECIALTY_COUNT ? 'danger' : undefined}>
          {t('form.specialtyCount', { count, limit: MAX_SPECIALTY_COUNT })}
        </Text>
      }
    >
      <ChipGroup
        options={SPECIALTIES}
        getLabel={(option) => t(`specialties.${option}`)}
        value={field.value}
        onChange={field.onChange}
      />
      {error ? <FieldError message={error} /> : null}
    </Section>
  );
}
