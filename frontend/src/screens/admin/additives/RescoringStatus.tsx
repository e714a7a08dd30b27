import type { RescoringJob } from '@fuelmark/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ProgressBar, Row, Stack, Text } from '../../../components/ui';
import { useRecentRescoringJobs } from '../../../hooks/admin/useScoringTools';
import { useNow } from '../../../hooks/app/useClock';
import { formatNumber, formatRelativeTime, joinDetails } from '../../../i18n/format';

const STATUS_ICONS = {
  running: { icon: 'sync', color: 'accentText' },
  done: { icon: 'checkmark-done', color: 'success' },
} as const;

/** The running jobs, or else the result of the last one. */
export function RescoringStatus(): ReactNode {
  const { data: jobs = [] } = useRecentRescoringJobs();
  const runningJobs = jobs.filter(({ status }) => status === 'running');
  const shownJobs = runningJobs.length > 0 ? runningJobs : jobs.slice(0, 1);
  return shownJobs.map((job) => <JobCard key={job.id} job={job} />);
}

function JobCard({ job }: { job: RescoringJob }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'rescoring' });
  const now = useNow();
  const { status, candidateCount, checkedCount, changedCount, updatedAt } = job;
  const totalCount = Math.max(candidateCount ?? 0, checkedCount);

  function describeJob(): string {
    const checked = formatNumber(checkedCount);
    const changes = t('changed', { changed: formatNumber(changedCount) });
    if (status === 'done') {
      return joinDetails(t('checked', { checked }), changes, formatRelativeTime(updatedAt, now));
    }
    if (candidateCount === null) return t('starting');
    return joinDetails(t('progress', { checked, total: formatNumber(totalCount) }), changes);
  }

  return (
    <Card>
      <Row>
        <IconTile {...STATUS_ICONS[status]} />
        <Stack gap="xxs" isFlexible>
          <Text variant="row" aria-live="polite">
            {t(status)}
          </Text>
          <Text variant="caption">{describeJob()}</Text>
        </Stack>
      </Row>
      {status === 'running' && (
        <ProgressBar label={t('running')} progress={totalCount && checkedCount / totalCount} />
      )}
    </Card>
  );
}
