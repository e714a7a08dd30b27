import type { PeriodTotals } from '@fuelmark/domain/workoutProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../components/ui';
import { formatNumber } from '../../i18n/format';

export function PeriodStats({ totals }: { totals: PeriodTotals }): ReactElement {
  const { t } = useTranslation('workouts');
  const { workoutCount, minutes, setCount } = totals;
  return (
    <StatStrip
      stats={[
        { value: formatNumber(workoutCount), label: t('stats.workouts', { count: workoutCount }) },
        { value: formatNumber(minutes), label: t('stats.minutes', { count: minutes }) },
        { value: formatNumber(setCount), label: t('stats.sets', { count: setCount }) },
      ]}
    />
  );
}
