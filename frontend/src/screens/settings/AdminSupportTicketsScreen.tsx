import type { SupportTicket } from '@fuelmark/domain/support';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  FixedScreen,
  Header,
  PagedList,
  Row,
  SegmentedControl,
  SkeletonCards,
  Stack,
  Text,
} from '../../components/ui';
import { useNow } from '../../hooks/app/useClock';
import {
  useCloseTicketMutation,
  useSupportTicketsQuery,
} from '../../hooks/settings/useSupportTickets';
import { formatRelativeTime, joinDetails } from '../../i18n/format';
import { showToast } from '../../store/toast';

const STATUSES = ['open', 'closed'] as const;

export function AdminSupportTicketsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'tickets' });
  const now = useNow();
  const [status, setStatus] = useState<SupportTicket['status']>('open');
  const ticketsQuery = useSupportTicketsQuery(status);
  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <PagedList
        layout="cards"
        query={ticketsQuery}
        header={
          <SegmentedControl
            options={STATUSES}
            getLabel={(option) => t(option)}
            value={status}
            onChange={setStatus}
          />
        }
        skeleton={<SkeletonCards heights={[180, 180]} />}
        empty={
          <EmptyState icon="help-buoy" title={t(`empty.${status}`)} message={t('emptyMessage')} />
        }
        renderItem={(ticket) => <TicketCard key={ticket.id} ticket={ticket} now={now} />}
      />
    </FixedScreen>
  );
}

function TicketCard({ ticket, now }: { ticket: SupportTicket; now: number }): ReactElement {
  const { t } = useTranslation('settings');
  const closeTicket = useCloseTicketMutation();

  function composeReply(): void {
    openURL(`mailto:${encodeURIComponent(ticket.email)}`).catch(() =>
      showToast({ message: t('tickets.noMailApp'), isError: true }),
    );
  }

  return (
    <Card>
      <Row>
        <Avatar username={ticket.username} />
        <Stack gap="xxs" isFlexible>
          <Text variant="row">{ticket.username}</Text>
          <Text variant="caption" selectable>
            {ticket.email}
          </Text>
        </Stack>
      </Row>
      <Text selectable>{ticket.message}</Text>
      <Text variant="caption">
        {joinDetails(
          formatRelativeTime(ticket.createdAt, now),
          t('version', { version: ticket.appVersion }),
        )}
      </Text>
      {ticket.status === 'open' && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            icon="mail-outline"
            label={t('tickets.reply')}
            onPress={composeReply}
          />
          <Button
            variant="secondary"
            size="small"
            icon="checkmark"
            label={t('tickets.close')}
            isLoading={closeTicket.isPending}
            onPress={() => closeTicket.mutate({ ticketId: ticket.id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
