import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import { useNow } from '../../../hooks/app/useClock';
import { useOpenRequestSummaryQuery } from '../../../hooks/directory/useContactRequests';
import { formatRelativeTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

/** Renders nothing unless a request waits for an answer. */
export function ContactRequestsCard(): ReactNode {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const now = useNow();
  const summary = useOpenRequestSummaryQuery().data;
  if (!summary?.newestAt) return null;
  return (
    <ListCard>
      <ListRow
        title={t('dashboard.contactRequests', { count: summary.count })}
        subtitle={t('dashboard.newestRequest', { time: formatRelativeTime(summary.newestAt, now) })}
        leading={<IconTile icon="mail-unread" />}
        hasChevron
        onPress={() => navigation.navigate('ContactRequests')}
      />
    </ListCard>
  );
}
