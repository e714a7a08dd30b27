import { inviteClientContract } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  LinkRow,
  ListCard,
  ListRow,
  RowIcon,
  Screen,
  Section,
} from '../../../components/ui';
import { useServerFieldErrors } from '../../../hooks/app/useServerFieldErrors';
import { useZodForm } from '../../../hooks/app/useZodForm';
import { useInviteLink } from '../../../hooks/invites/useInviteLink';
import { useInviteClientMutation } from '../../../hooks/trainers/useDashboard';
import type { ScreenProps } from '../../../navigation/routes';
import { TrainerGate } from '../dashboard/TrainerGate';
import { useCloseWithToast } from '../../../hooks/app/useCloseWithToast';

export function InviteClientScreen({ route }: ScreenProps<'InviteClient'>): ReactElement {
  return (
    <TrainerGate>
      <InvitationForm initialUsername={route.params.username ?? ''} />
    </TrainerGate>
  );
}

function InvitationForm({ initialUsername }: { initialUsername: string }): ReactElement {
  const { t } = useTranslation('trainers');
  const { shareLink } = useInviteLink();
  const closeWithToast = useCloseWithToast();
  const inviteClient = useInviteClientMutation();
  const { control, handleSubmit, setError } = useZodForm(inviteClientContract.request, {
    username: initialUsername,
  });
  const formError = useServerFieldErrors(setError, inviteClient.error, {
    inviteeUnknown: 'username',
    inviteeIsSelf: 'username',
    inviteeIsClient: 'username',
    invitationTooSoon: 'username',
  });
  const submitForm = handleSubmit((request) =>
    inviteClient.mutate(request, {
      onSuccess: () => closeWithToast(t('invite.sent', request)),
    }),
  );

  return (
    <Screen
      header={<Header title={t('invite.title')} />}
      footer={
        <Button label={t('invite.send')} isLoading={inviteClient.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="username"
        label={t('invite.username')}
        hint={t('invite.usernameHint')}
        autoFocus={initialUsername === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={formError} onRetry={submitForm} />
      <Section title={t('invite.next')}>
        <ListCard>
          <ListRow
            title={t('invite.accept.title')}
            subtitle={t('invite.accept.text')}
            leading={<RowIcon icon="barbell" color="accentText" />}
          />
          <ListRow
            title={t('invite.share.title')}
            subtitle={t('invite.share.text')}
            leading={<RowIcon icon="shield-checkmark" color="success" />}
          />
        </ListCard>
      </Section>
      <ListCard>
        <LinkRow
          icon="link"
          color="info"
          title={t('invite.noAccount')}
          subtitle={t('invite.shareLink')}
          onPress={shareLink}
        />
      </ListCard>
    </Screen>
  );
}
