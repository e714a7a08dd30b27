import type { ContactRequest } from '@fuelmark/domain/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, ButtonRow, Card, ListRow, Stack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useUser } from '../../../hooks/accounts/useUser';
import { formatRelativeTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { ClientInvitation } from './ClientInvitation';
import { RequestStatusBadge, RequestThread } from './RequestThread';

interface RequestCardProps {
  request: ContactRequest;
  now: number;
}

export function SentRequestCard({ request, now }: RequestCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={request.recipientName}
        subtitle={formatRelativeTime(request.createdAt, now)}
        leading={<Avatar username={request.recipientName} />}
        isDetailWide
        detail={<RequestStatusBadge status={request.status} />}
        onPress={() => navigation.navigate('DirectoryProfile', { userId: request.recipientId })}
      />
      <Stack>
        <RequestThread request={request} />
      </Stack>
    </Card>
  );
}

export function ReceivedRequestCard({
  request,
  now,
  onReply,
  onDecline,
}: RequestCardProps & { onReply: () => void; onDecline: () => void }): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const { senderUsername: username, status } = request;
  const canInvite = useUser().role === 'trainer' && status !== 'declined';
  return (
    <Card style={styles.card}>
      <ListRow
        title={username}
        subtitle={formatRelativeTime(request.createdAt, now)}
        leading={<Avatar username={username} />}
        isDetailWide
        detail={status !== 'open' && <RequestStatusBadge status={status} />}
      />
      <Stack>
        <RequestThread request={request} />
        {status === 'open' && (
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              label={t('decline')}
              accessibilityLabel={t('declineFrom', { username })}
              onPress={onDecline}
            />
            <Button
              variant="secondary"
              size="small"
              icon="arrow-undo"
              label={t('reply')}
              accessibilityLabel={t('replyTo', { username })}
              onPress={onReply}
            />
          </ButtonRow>
        )}
        {canInvite && <ClientInvitation request={request} />}
      </Stack>
    </Card>
  );
}

// ListRow has vertical padding of its own.
const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.sm - 2 },
});
