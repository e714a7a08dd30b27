import { supportMessageSchema } from '@fuelmark/domain/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
  Text,
} from '../../components/ui';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { APP_VERSION } from '../../constants/appVersion';
import { useUser } from '../../hooks/accounts/useUser';
import { useClientId } from '../../hooks/app/useClientId';
import { useServices } from '../../hooks/app/useServices';
import { useZodForm } from '../../hooks/app/useZodForm';
import { useSubmitTicketMutation } from '../../hooks/settings/useSupportTickets';
import type { ScreenProps } from '../../navigation/routes';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useUser();
  const { supportEmail } = useServices().settings;
  const id = useClientId();
  const { control, formState, handleSubmit } = useZodForm(supportMessageSchema, { message: '' });
  const submitTicket = useSubmitTicketMutation();
  const { discardSheet } = useDiscardGuard(formState.isDirty && !submitTicket.isSuccess);
  const submitForm = handleSubmit(({ message }) =>
    submitTicket.mutate({ id, message, appVersion: APP_VERSION }),
  );
  const header = <Header title={t('support.title')} />;

  if (submitTicket.isSuccess) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="checkmark"
          color="success"
          title={t('support.sent')}
          message={t('support.replyAddress', { email })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('support.send')} isLoading={submitTicket.isPending} onPress={submitForm} />
      }
    >
      <Text color="secondaryText">{t('support.replyAddress', { email })}</Text>
      <FormTextField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.versionHint', { version: APP_VERSION })}
        multiline
      />
      <ErrorNotice error={submitTicket.error} onRetry={submitForm} />
      <Text variant="caption" selectable>
        {t('support.emailInstead', { email: supportEmail })}
      </Text>
      {discardSheet}
    </Screen>
  );
}
