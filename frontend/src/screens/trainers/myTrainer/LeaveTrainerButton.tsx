import type { ClientLink } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemovalButton } from '../../../components/ui';
import { useLeaveTrainerMutation } from '../../../hooks/trainers/useCoaching';
import { showToast } from '../../../store/toast';

export function LeaveTrainerButton({ link }: { link: ClientLink }): ReactElement {
  const { t } = useTranslation('trainers');
  const { trainerId, clientId, trainerUsername: username } = link;
  const leaveTrainer = useLeaveTrainerMutation(() =>
    showToast({ message: t('myTrainer.stopped', { username }) }),
  );

  return (
    <RemovalButton
      icon="exit-outline"
      label={t('myTrainer.stop', { username })}
      title={t('myTrainer.stopTitle', { username })}
      message={t('myTrainer.stopMessage')}
      confirmLabel={t('myTrainer.stopConfirm')}
      isLoading={leaveTrainer.isPending}
      onConfirm={() => leaveTrainer.mutate({ trainerId, clientId })}
    />
  );
}
