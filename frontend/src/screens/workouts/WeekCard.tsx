import { getWeekStart } from '@fuelmark/domain/dates';
import { getPeriodTotals } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../components/ui';
import { useToday } from '../../hooks/app/useClock';
import { formatMinutes } from '../../i18n/formatWorkout';
import { WeeklyChart } from './WeeklyChart';

interface WeekCardProps {
  logs: readonly WorkoutLog[];
  weekCount: number;
}

export function WeekCard({ logs, weekCount }: WeekCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const weekStart = getWeekStart(useToday());
  const { workoutCount, minutes } = getPeriodTotals(logs.filter(({ date }) => date >= weekStart));
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">{t('train.thisWeek')}</Text>
        <Row gap="sm" align="baseline" isWrapping>
          <Text variant="heading">{t('workoutCount', { count: workoutCount })}</Text>
          {minutes > 0 && <Text color="secondaryText">{formatMinutes(minutes)}</Text>}
        </Row>
      </Stack>
      <WeeklyChart
        logs={logs}
        weekCount={weekCount}
        measure="minutes"
        formatValue={formatMinutes}
      />
    </Card>
  );
}
