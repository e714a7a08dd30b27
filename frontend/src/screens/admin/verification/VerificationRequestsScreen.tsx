import { VERIFICATION_STATES, type VerificationState } from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  FixedScreen,
  Header,
  ListRow,
  PagedList,
  SegmentedControl,
} from '../../../components/ui';
import { useVerificationRequestsQuery } from '../../../hooks/admin/useVerificationReviews';
import { useNow } from '../../../hooks/app/useClock';
import { formatRelativeTime, joinDetails } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';

export function VerificationRequestsScreen({
  navigation,
}: ScreenProps<'AdminVerifications'>): ReactElement {
  const { t } = useTranslation(['admin', 'directory']);
  const now = useNow();
  const [state, setState] = useState<VerificationState>('pending');
  const requestsQuery = useVerificationRequestsQuery(state);
  return (
    <FixedScreen header={<Header title={t('verifications.title')} />}>
      <PagedList
        query={requestsQuery}
        header={
          <SegmentedControl
            options={VERIFICATION_STATES}
            getLabel={(option) => t(`verifications.states.${option}`)}
            value={state}
            onChange={setState}
          />
        }
        empty={
          <EmptyState
            icon="checkmark-circle"
            color="info"
            title={t(`verifications.empty.${state}`)}
            message={t('verifications.emptyMessage')}
          />
        }
        renderItem={({ id, name, type, submittedAt }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(
              t(`directory:types.${type}`),
              formatRelativeTime(submittedAt, now),
            )}
            leading={<Avatar username={name} />}
            hasChevron
            onPress={() => navigation.navigate('AdminVerification', { userId: id })}
          />
        )}
      />
    </FixedScreen>
  );
}
