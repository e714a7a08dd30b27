import {
  REASONS_BY_TARGET_TYPE,
  type ReportReason,
  type ReportTarget,
  submitReportContract,
} from '@fuelmark/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heights, spacing } from '../constants/theme';
import { INLINE_ERROR } from '../hooks/data/createQueryClient';
import { useCallableMutation } from '../hooks/data/useCallable';
import { showToast } from '../store/toast';
import { Button, ErrorNotice, Icon, Sheet, Stack, Text, Touchable } from './ui';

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
    <Sheet title={t(`report.title.${targetType}`)} onClose={onClose}>
      <Text color="secondaryText">{t('report.message')}</Text>
      <Stack gap="none" role="radiogroup">
        {REASONS_BY_TARGET_TYPE[targetType].map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            label={t(`reasons.${reason}`)}
            aria-checked={reason === selectedReason}
            haptic="selection"
            onPress={() => setSelectedReason(reason)}
            style={styles.option}
          >
            {reason === selectedReason ? (
              <Icon name="radio-button-on" color="accentText" size={24} />
            ) : (
              <Icon name="radio-button-off" color="secondaryText" size={24} />
            )}
            <Text variant="row">{t(`reasons.${reason}`)}</Text>
          </Touchable>
        ))}
      </Stack>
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

const styles = StyleSheet.create({
  option: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
