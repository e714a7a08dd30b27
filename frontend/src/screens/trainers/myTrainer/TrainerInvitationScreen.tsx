import { DEFAULT_SHARING } from '@fuelmark/domain/trainers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  Header,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import {
  useAcceptTrainerMutation,
  useCoachingQuery,
  useLeaveTrainerMutation,
} from '../../../hooks/trainers/useCoaching';
import type { ScreenProps } from '../../../navigation/routes';
import { useCloseWithToast } from '../../../hooks/app/useCloseWithToast';
import { SharingSection } from './SharingSection';

export function TrainerInvitationScreen({ route }: ScreenProps<'TrainerInvitation'>): ReactElement {
  const { t } = useTranslation('trainers');
  const { trainerId, clientId, trainerUsername: username } = route.params.invitation;
  const today = useToday();
  const closeWithToast = useCloseWithToast();
  const activeLink = useCoachingQuery().data?.activeLink ?? null;
  const acceptTrainer = useAcceptTrainerMutation();
  const leaveTrainer = useLeaveTrainerMutation();
  const [sharing, setSharing] = useState(DEFAULT_SHARING);
  const hasOtherTrainer = activeLink !== null && activeLink.trainerId !== trainerId;

  const acceptInvitation = (): void =>
    acceptTrainer.mutate(
      { trainerId, sharing, today },
      { onSuccess: () => closeWithToast(t('invitation.accepted', { username })) },
    );
  const declineInvitation = (): void =>
    leaveTrainer.mutate(
      { trainerId, clientId },
      { onSuccess: () => closeWithToast(t('invitation.declined'), 'warning') },
    );

  return (
    <Screen
      header={<Header title={t('invitation.title')} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('invitation.decline')}
            isLoading={leaveTrainer.isPending}
            isDisabled={acceptTrainer.isPending}
            onPress={declineInvitation}
          />
          <Button
            label={t('invitation.accept')}
            isLoading={acceptTrainer.isPending}
            isDisabled={leaveTrainer.isPending || hasOtherTrainer}
            onPress={acceptInvitation}
          />
        </ButtonRow>
      }
    >
      <Stack align="center">
        <Avatar username={username} size={80} />
        <Stack gap="xs">
          <Text variant="heading" align="center" role="heading">
            {t('invitation.from', { username })}
          </Text>
          <Text color="secondaryText" align="center">
            {t('invitation.message')}
          </Text>
        </Stack>
      </Stack>
      {hasOtherTrainer && (
        <Notice
          color="warning"
          message={t('invitation.hasTrainer', { username: activeLink.trainerUsername })}
        />
      )}
      <SharingSection
        trainerUsername={username}
        sharing={sharing}
        footnote={t('invitation.scope')}
        isDisabled={acceptTrainer.isPending}
        onChange={setSharing}
      />
    </Screen>
  );
}
