import {
  REASONS_BY_TARGET_TYPE,
  type ReportReason,
  type ReportTarget,
  submitReportContract,
} from '@fuelmark/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INLINE_ERROR } from '../hooks/data/createQueryClient';
import { useCallableMutation } from '../hooks/data/useCallable';
import { showToast } from '../store/toast';
import { Button, ErrorNotice, RadioGroup, Sheet } from './ui';

interface ReportSheetProps extends ReportTarget {
  onClose: () => void;
}

/** Asks for a reason, sends the report and closes. */
export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('community');
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const submitReport = useCallableMutation(submitReportContract, {
    meta: INLINE_ERROR,
    onSuccess: () => {
      showToast({ message: t('report.sent') });
      onClose();
    },
  });
  return (
    <Sheet title={t(`report.title.${targetType}`)} message={t('report.message')} onClose={onClose}>
      <RadioGroup
        options={REASONS_BY_TARGET_TYPE[targetType]}
        getLabel={(reason) => t(`reasons.${reason}`)}
        value={selectedReason}
        onChange={setSelectedReason}
      />
      <ErrorNotice error={submitReport.error} />
      <Button
        label={t('report.send')}
        isDisabled={!selectedReason}
        isLoading={submitReport.isPending}
        onPress={() =>
          selectedReason && submitReport.mutate({ targetType, targetId, reason: selectedReason })
        }
      />
    </Sheet>
  );
}
