import type { ClientSummary } from '@fuelmark/domain/trainers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet, IconButton } from '../../../components/ui';
import { useUser } from '../../../hooks/accounts/useUser';
import { useRemoveClientMutation } from '../../../hooks/trainers/useDashboard';
import { useAssignProgramMutation } from '../../../hooks/trainers/usePrograms';
import { useAppNavigation } from '../../../navigation/routes';
import { useCloseWithToast } from '../../../hooks/app/useCloseWithToast';

export function ClientMenuButton({ client }: { client: ClientSummary }): ReactElement {
  const { t } = useTranslation('trainers');
  const { id: clientId, username, assignment } = client;
  const navigation = useAppNavigation();
  const trainerId = useUser().id;
  const closeWithToast = useCloseWithToast();
  const assignProgram = useAssignProgramMutation();
  const removeClient = useRemoveClientMutation(() =>
    closeWithToast(t('client.removed', { username }), 'warning'),
  );
  const [sheet, setSheet] = useState<'menu' | 'removeProgram' | 'removeClient' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('optionsFor', { name: username })}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={username}
          actions={[
            {
              label: t(assignment ? 'client.changeProgram' : 'client.assign'),
              icon: 'calendar-outline',
              onPress: () => navigation.navigate('AssignProgram', { clientId }),
            },
            assignment !== null && {
              label: t('client.removeProgram'),
              icon: 'close-circle-outline',
              onPress: () => setSheet('removeProgram'),
            },
            {
              label: t('client.remove'),
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => setSheet('removeClient'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'removeProgram' && (
        <ConfirmSheet
          title={t('client.removeProgramTitle', { username })}
          message={t('client.removeProgramMessage')}
          confirmLabel={t('client.removeConfirm')}
          isLoading={assignProgram.isPending}
          onConfirm={() =>
            assignProgram.mutate(
              { clientIds: [clientId], assignment: null },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'removeClient' && (
        <ConfirmSheet
          title={t('client.removeTitle', { username })}
          message={t('client.removeMessage')}
          confirmLabel={t('client.removeConfirm')}
          isLoading={removeClient.isPending}
          onConfirm={() => removeClient.mutate({ trainerId, clientId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
