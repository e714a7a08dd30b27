import { applicationSchema, PROFILE_TYPES } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { FormFooter } from '../../../components/forms/FormFooter';
import { PhotoField } from '../../../components/forms/PhotoField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import {
  FormTextField,
  Header,
  QueryScreen,
  Screen,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useZodForm } from '../../../hooks/app/useZodForm';
import {
  useApplyMutation,
  useOwnVerificationQuery,
  type Verification,
} from '../../../hooks/directory/useVerification';
import type { PhotoValue } from '../../../hooks/media/usePhotos';
import { getValidationMessage } from '../../../i18n/messages';
import { ProfileDetailsFields } from './ProfileDetailsFields';

const formSchema = applicationSchema.extend({
  evidence: z
    .custom<PhotoValue>()
    .pipe(z.custom<NonNullable<PhotoValue>>(Boolean, 'evidenceRequired')),
});
type FormValues = z.input<typeof formSchema>;

const EMPTY_VALUES: FormValues = {
  type: 'trainer',
  name: '',
  city: '',
  location: null,
  bio: '',
  specialties: [],
  credentials: '',
  evidence: null,
};

function getFormValues(previous: Verification | null): FormValues {
  if (!previous) return EMPTY_VALUES;
  const { type, name, city, location, bio, specialties } = previous.profile;
  const { credentials, evidencePhotoKey } = previous.request;
  return { type, name, city, location, bio, specialties, credentials, evidence: evidencePhotoKey };
}

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation('directory');
  const { data, error, refetch } = useOwnVerificationQuery();
  const values = data === undefined ? undefined : getFormValues(data);
  return (
    <QueryScreen title={t('form.title')} query={{ data: values, error, refetch }}>
      {(defaultValues) => <ApplicationForm defaultValues={defaultValues} />}
    </QueryScreen>
  );
}

function ApplicationForm({ defaultValues }: { defaultValues: FormValues }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'form' });
  const form = useZodForm(formSchema, defaultValues);
  const { control, formState } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: evidence, fieldState: evidenceState } = useController({
    control,
    name: 'evidence',
  });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const submission = useApplyMutation();
  const submitForm = form.handleSubmit((application) =>
    submission.mutate(application, { onSuccess: () => closeForm(t('sent')) }),
  );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <FormFooter
          label={t('submit')}
          fieldErrors={formState.errors}
          submission={submission}
          onSubmit={submitForm}
        />
      }
    >
      <SectionHeading title={t('publicTitle')} message={t('publicMessage')} />
      <SegmentedControl
        options={PROFILE_TYPES}
        getLabel={(option) => t(`type.${option}`)}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t(`name.${type.value}`)}
        hint={t('nameHint')}
        autoCapitalize="words"
      />
      <FormProvider {...form}>
        <ProfileDetailsFields />
      </FormProvider>
      <SectionHeading title={t('privateTitle')} message={t('privateMessage')} />
      <FormTextField
        control={control}
        name="credentials"
        label={t('credentials')}
        placeholder={t(`credentialsExample.${type.value}`)}
        multiline
      />
      <PhotoField
        label={t('evidence')}
        hint={t('evidenceHint')}
        kind="document"
        value={evidence.value}
        onChange={evidence.onChange}
        error={getValidationMessage(evidenceState.error?.message)}
      />
      {discardSheet}
    </Screen>
  );
}

function SectionHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="none" style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
