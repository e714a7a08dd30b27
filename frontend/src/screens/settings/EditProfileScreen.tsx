import { profileFormSchema, toProfileForm } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROFILE_FIELD_NAMES, ProfileField } from '../../components/forms/ProfileField';
import { Button, Header, Screen, Section } from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useUpdateProfileMutation, useUser } from '../../hooks/accounts/useUser';
import { useZodForm } from '../../hooks/app/useZodForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const { control, formState, handleSubmit } = useZodForm(
    profileFormSchema,
    toProfileForm(useUser()),
  );
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const updateProfile = useUpdateProfileMutation();

  const submitForm = handleSubmit((answers) =>
    updateProfile.mutate(answers, { onSuccess: () => closeForm(t('aboutYou.saved')) }),
  );
  return (
    <Screen
      header={<Header title={t('aboutYou.title')} />}
      footer={
        <Button label={t('common:save')} isLoading={updateProfile.isPending} onPress={submitForm} />
      }
    >
      {PROFILE_FIELD_NAMES.map((name) => (
        <Section key={name} title={t(`accounts:profileFields.${name}.label`)}>
          <ProfileField control={control} name={name} />
        </Section>
      ))}
      {discardSheet}
    </Screen>
  );
}
