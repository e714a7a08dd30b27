import type { LocalDate } from '@fuelmark/domain/dates';
import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Row, StatTile } from '../../../components/ui';
import { useToday } from '../../../hooks/app/useClock';
import { useHealthConnection } from '../../../hooks/health/useHealthConnection';
import { useSteps } from '../../../hooks/health/useSteps';
import { formatNumber } from '../../../i18n/format';
import { AdditivesSheet } from './AdditivesSheet';

interface DayStatsProps {
  date: LocalDate;
  /** undefined while they are unknown. */
  entries: readonly MealEntry[] | undefined;
}

export function DayStats({ date, entries }: DayStatsProps): ReactElement {
  const { t } = useTranslation('meals');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, isConnecting, connectHealth } = useHealthConnection();
  const isToday = date === useToday();
  const steps = useSteps(date);
  const totals = entries && getDayTotals(entries);
  // Before this device is connected, it shows the steps that another one stored.
  const isStepsTileVisible = status === 'connected' || (status === 'off' && steps !== null);
  const openSheet = entries && ((): void => setIsSheetOpen(true));
  return (
    <>
      {(entries?.length !== 0 || isStepsTileVisible) && (
        <Row gap="sm" align="stretch" isWrapping>
          <StatTile
            icon="beaker"
            color="info"
            value={formatNumber(totals?.additiveCount ?? null)}
            label={t('additives.label')}
            onPress={openSheet}
          />
          <StatTile
            icon="flag"
            color="danger"
            value={formatNumber(totals?.flagCount ?? null)}
            label={t('additives.flagged')}
            onPress={openSheet}
          />
          {isStepsTileVisible && (
            <StatTile
              icon="footsteps"
              color="success"
              value={formatNumber(steps)}
              label={t('steps.label')}
            />
          )}
        </Row>
      )}
      {isToday && status !== 'connected' && !isStepsTileVisible && (
        <ListCard>
          <ListRow
            title={t('steps.connect')}
            subtitle={t(`steps.hints.${status}`)}
            leading={<IconTile icon="footsteps" color="success" />}
            hasChevron
            onPress={isConnecting ? undefined : connectHealth}
          />
        </ListCard>
      )}
      {entries && isSheetOpen && (
        <AdditivesSheet entries={entries} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
