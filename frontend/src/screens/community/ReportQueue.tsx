import { isTargetHidden, type Report, type ReportResolution } from '@fuelmark/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, PagedList } from '../../components/ui';
import { useNow } from '../../hooks/app/useClock';
import { useOpenReportsQuery, useResolveReportMutation } from '../../hooks/community/useModeration';
import { showToast } from '../../store/toast';
import { PostSkeleton } from './PostSkeleton';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const now = useNow();
  const reports = useOpenReportsQuery();
  const resolution = useResolveReportMutation();
  const [reportToRemove, setReportToRemove] = useState<Report | null>(null);

  function resolveReport(report: Report, decision: ReportResolution['decision']): void {
    const { targetType, targetId } = report;
    const keptMessage = t(isTargetHidden(report) ? 'queue.restored' : 'queue.dismissed');
    const message = decision === 'keep' ? keptMessage : t('queue.removed');
    resolution.mutate(
      { targetType, targetId, decision },
      { onSuccess: () => showToast({ message }), onSettled: () => setReportToRemove(null) },
    );
  }

  return (
    <>
      <PagedList
        layout="cards"
        query={reports}
        renderItem={(report) => (
          <ReportCard
            report={report}
            now={now}
            isBusy={resolution.isPending}
            onKeep={() => resolveReport(report, 'keep')}
            onRemove={() => setReportToRemove(report)}
          />
        )}
        skeleton={<PostSkeleton count={2} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            color="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      {reportToRemove && (
        <ConfirmSheet
          title={t(`queue.removeTitle.${reportToRemove.targetType}`)}
          message={t('queue.removeMessage')}
          confirmLabel={t('common:remove')}
          isLoading={resolution.isPending}
          onConfirm={() => resolveReport(reportToRemove, 'remove')}
          onClose={() => setReportToRemove(null)}
        />
      )}
    </>
  );
}
