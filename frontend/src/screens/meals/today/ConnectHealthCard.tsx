import type { LocalDate } from '@fuelmark/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useHealthConnection } from '../../../hooks/health/useHealthConnection';
import { useIsStepsTileVisible } from './useIsStepsTileVisible';

/** Renders nothing on a past date, or when the steps are shown. */
export function ConnectHealthCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation('meals');
  const { status, isConnecting, connectHealth } = useHealthConnection();
  const isToday = date === useToday();
  const isStepsTileVisible = useIsStepsTileVisible(date);
  if (!isToday || status === 'connected' || isStepsTileVisible) return null;
  return (
    <ListCard>
      <ListRow
        title={t('steps.connect')}
        subtitle={t(`steps.hints.${status}`)}
        leading={<IconTile icon="footsteps" color="success" />}
        hasChevron
        onPress={isConnecting ? undefined : connectHealth}
      />
    </ListCard>
  );
}
