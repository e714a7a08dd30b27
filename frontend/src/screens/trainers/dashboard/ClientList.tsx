import { type Dashboard, needsCheckIn } from '@fuelmark/domain/trainers';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorNotice,
  List,
  ListCard,
  QueryView,
  SearchField,
  Section,
} from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import type { Loadable } from '../../../hooks/data/loadable';
import { NoClientsState } from '../EmptyStates';
import { ClientRow } from './ClientRow';
import { ContactRequestsCard } from './ContactRequestsCard';
import { InviteeList } from './InviteeList';

const MIN_SEARCHABLE_COUNT = 15;

interface ClientListProps {
  query: Loadable<Dashboard>;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function ClientList({ query, header, onRefresh }: ClientListProps): ReactElement {
  const { t } = useTranslation('trainers');
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const { clients = [], invitees = [], programs = [] } = query.data ?? {};
  const searchTerm = searchText.trim().toLowerCase();
  const matches = clients.filter(({ username }) => username.toLowerCase().includes(searchTerm));
  const checkInClients = matches.filter((client) => needsCheckIn(client, today));
  const otherClients = matches.filter((client) => !checkInClients.includes(client));

  return (
    <List
      items={otherClients}
      renderItem={(client) => <ClientRow client={client} programs={programs} today={today} />}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <ContactRequestsCard />
          {query.data && <ErrorNotice error={query.error} onRetry={query.refetch} />}
          {(clients.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
            <SearchField
              label={t('clients.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {checkInClients.length > 0 && (
            <Section title={t('clients.checkIn')}>
              <ListCard>
                {checkInClients.map((client) => (
                  <ClientRow key={client.id} client={client} programs={programs} today={today} />
                ))}
              </ListCard>
            </Section>
          )}
          {otherClients.length > 0 && <Section title={t('thisWeek')} />}
        </>
      }
      empty={
        matches.length === 0 && (
          <QueryView query={query}>
            {() =>
              searchTerm ? (
                <EmptyState icon="search" title={t('clients.noMatches')} />
              ) : (
                <NoClientsState />
              )
            }
          </QueryView>
        )
      }
      footer={invitees.length > 0 && <InviteeList invitees={invitees} />}
    />
  );
}
