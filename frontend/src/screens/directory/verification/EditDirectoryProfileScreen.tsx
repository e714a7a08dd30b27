import { type DirectoryProfile, profileDetailsSchema } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../../components/forms/FormFooter';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { Header, QueryScreen, Screen } from '../../../components/ui';
import { useZodForm } from '../../../hooks/app/useZodForm';
import {
  useOwnVerificationQuery,
  useUpdateDetailsMutation,
} from '../../../hooks/directory/useVerification';
import { ProfileDetailsFields } from './ProfileDetailsFields';

export function EditDirectoryProfileScreen(): ReactElement {
  const { t } = useTranslation('directory');
  const verificationQuery = useOwnVerificationQuery();
  return (
    <QueryScreen title={t('profile.edit')} query={verificationQuery}>
      {({ profile }) => <ProfileDetailsForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileDetailsForm({ profile }: { profile: DirectoryProfile }): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { bio, specialties, city, location } = profile;
  const form = useZodForm(profileDetailsSchema, { bio, specialties, city, location });
  const { discardSheet, closeForm } = useDiscardGuard(form.formState.isDirty);
  const updateDetails = useUpdateDetailsMutation();
  const submitForm = form.handleSubmit((details) =>
    updateDetails.mutate(details, { onSuccess: () => closeForm(t('profile.saved')) }),
  );

  return (
    <Screen
      header={<Header title={t('profile.edit')} />}
      footer={
        <FormFooter
          label={t('common:save')}
          fieldErrors={form.formState.errors}
          submission={updateDetails}
          onSubmit={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <ProfileDetailsFields />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
