import type { LocalDate } from '@fuelmark/domain/dates';
import { getDayTotals, type MealEntry } from '@fuelmark/domain/meals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '../../../components/ui';
import { useSteps } from '../../../hooks/health/useSteps';
import { formatNumber } from '../../../i18n/format';
import { AdditivesSheet } from './AdditivesSheet';
import { useIsStepsTileVisible } from './useIsStepsTileVisible';

interface DayStatsProps {
  date: LocalDate;
  /** undefined while they are unknown. */
  entries: readonly MealEntry[] | undefined;
}

export function DayStats({ date, entries }: DayStatsProps): ReactElement {
  const { t } = useTranslation('meals');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const steps = useSteps(date);
  const totals = entries && getDayTotals(entries);
  const isStepsTileVisible = useIsStepsTileVisible(date);
  const openSheet = entries && ((): void => setIsSheetOpen(true));
  return (
    <>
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
      {entries && isSheetOpen && (
        <AdditivesSheet entries={entries} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
