import type { Invitee } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListCard, ListRow, Section, Stack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNow } from '../../../hooks/app/useClock';
import { useRemoveClientMutation } from '../../../hooks/trainers/useDashboard';
import { formatRelativeTime } from '../../../i18n/format';

export function InviteeList({ invitees }: { invitees: readonly Invitee[] }): ReactElement {
  const { t } = useTranslation('trainers');
  const trainerId = useUser().id;
  const now = useNow();
  const removeClient = useRemoveClientMutation();
  return (
    <Stack style={{ marginTop: spacing.md }}>
      <Section title={t('clients.invited')}>
        <ListCard>
          {invitees.map(({ id, username, invitedAt }) => (
            <ListRow
              key={id}
              title={username}
              subtitle={t('clients.invitedAt', { time: formatRelativeTime(invitedAt, now) })}
              leading={<Avatar username={username} />}
              action={
                <Button
                  variant="link"
                  label={t('clients.withdraw')}
                  accessibilityLabel={t('clients.withdrawLabel', { username })}
                  isLoading={removeClient.isPending && removeClient.variables.clientId === id}
                  onPress={() => removeClient.mutate({ trainerId, clientId: id })}
                />
              }
            />
          ))}
        </ListCard>
      </Section>
    </Stack>
  );
}
