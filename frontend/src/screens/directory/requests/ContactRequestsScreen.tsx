import { type ContactRequest, isVerifiedRole } from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FixedScreen,
  Header,
  PagedList,
  SegmentedControl,
  SkeletonCards,
} from '../../../components/ui';
import { useUser } from '../../../hooks/accounts/useUser';
import { useNow } from '../../../hooks/app/useClock';
import {
  type ContactRequestFilter,
  useContactRequestsQuery,
} from '../../../hooks/directory/useContactRequests';
import type { ScreenProps } from '../../../navigation/routes';
import { DeclineSheet, ReplySheet } from './AnswerSheets';
import { ReceivedRequestCard, SentRequestCard } from './RequestCards';

const FILTERS: readonly ContactRequestFilter[] = ['open', 'closed', 'sent'];

export function ContactRequestsScreen({
  navigation,
}: ScreenProps<'ContactRequests'>): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const now = useNow();
  const hasInbox = isVerifiedRole(useUser().role);
  const [selectedFilter, setSelectedFilter] = useState<ContactRequestFilter>('open');
  const [requestToReply, setRequestToReply] = useState<ContactRequest | null>(null);
  const [requestToDecline, setRequestToDecline] = useState<ContactRequest | null>(null);
  const filter = hasInbox ? selectedFilter : 'sent';
  const requestsQuery = useContactRequestsQuery(filter);
  const directoryAction = { label: t('findTrainer'), onPress: () => navigation.popTo('Directory') };

  return (
    <FixedScreen header={<Header title={t('title')} />}>
      <PagedList
        layout="cards"
        query={requestsQuery}
        header={
          hasInbox && (
            <SegmentedControl
              options={FILTERS}
              getLabel={(option) => t(`filters.${option}`)}
              value={filter}
              onChange={setSelectedFilter}
            />
          )
        }
        skeleton={<SkeletonCards heights={[170, 170]} />}
        empty={
          <EmptyState
            icon="mail"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={filter === 'sent' ? directoryAction : undefined}
          />
        }
        renderItem={(request) =>
          filter === 'sent' ? (
            <SentRequestCard request={request} now={now} />
          ) : (
            <ReceivedRequestCard
              request={request}
              now={now}
              onReply={() => setRequestToReply(request)}
              onDecline={() => setRequestToDecline(request)}
            />
          )
        }
      />
      {requestToReply && (
        <ReplySheet request={requestToReply} onClose={() => setRequestToReply(null)} />
      )}
      {requestToDecline && (
        <DeclineSheet request={requestToDecline} onClose={() => setRequestToDecline(null)} />
      )}
    </FixedScreen>
  );
}
