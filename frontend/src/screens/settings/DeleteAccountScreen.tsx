import { signInSchema } from '@fuelmark/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/CredentialFields';
import {
  Button,
  ErrorNotice,
  Header,
  LinkRow,
  ListCard,
  ListRow,
  Notice,
  RowIcon,
  Screen,
} from '../../components/ui';
import { useDeleteAccountMutation } from '../../hooks/accounts/useAuthentication';
import { useServerFieldErrors } from '../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../hooks/app/useZodForm';
import type { ScreenProps } from '../../navigation/routes';

const passwordSchema = signInSchema.pick({ password: true });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { control, handleSubmit, setError } = useZodForm(passwordSchema, { password: '' });
  const deleteAccount = useDeleteAccountMutation();
  const formError = useServerFieldErrors(setError, deleteAccount.error, {
    passwordIncorrect: 'password',
  });
  const submitForm = handleSubmit(({ password }) => deleteAccount.mutate(password));
  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          variant="danger"
          label={t('submit')}
          isLoading={deleteAccount.isPending}
          onPress={submitForm}
        />
      }
    >
      <ListCard>
        <ListRow
          title={t('removedTitle')}
          subtitle={t('removed')}
          leading={<RowIcon icon="trash" color="danger" />}
        />
        <ListRow title={t('keptTitle')} subtitle={t('kept')} leading={<RowIcon icon="barcode" />} />
        <LinkRow
          icon="download"
          color="info"
          title={t('exportFirst')}
          onPress={() => navigation.navigate('ExportData')}
        />
      </ListCard>
      <Notice icon="warning" color="warning" message={t('subscriptionWarning')} />
      <PasswordField
        control={control}
        name="password"
        hint={t('passwordHint')}
        returnKeyType="done"
      />
      <ErrorNotice error={formError} onRetry={submitForm} />
    </Screen>
  );
}
