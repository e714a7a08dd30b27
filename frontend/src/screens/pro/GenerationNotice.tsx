import { AppError } from '@fuelmark/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { getErrorMessage } from '../../i18n/messages';

interface GenerationNoticeProps {
  error: Error | null;
  onUseMinutes: (minutes: number) => void;
}

/** Says why no workout was generated, and offers the longest duration that is possible. */
export function GenerationNotice({ error, onUseMinutes }: GenerationNoticeProps): ReactElement {
  const { t } = useTranslation('pro');
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice />;
  if (error instanceof AppError && error.reason === 'workoutDurationTooLong') {
    const minutes = Number(error.parameters.maxMinutes);
    return (
      <Notice
        icon="time-outline"
        color="danger"
        message={getErrorMessage(error)}
        action={{
          label: t('generate.useMinutes', { minutes }),
          onPress: () => onUseMinutes(minutes),
        }}
      />
    );
  }
  return <ErrorNotice error={error} />;
}
