import { getAverageSteps, type StepDay } from '@fuelmark/domain/trainers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../../components/charts/BarChart';
import { Card, EmptyState, Stack, Text } from '../../../components/ui';
import { formatDate, formatNumber, joinDetails } from '../../../i18n/format';

export function ClientSteps({ days }: { days: readonly StepDay[] }): ReactElement {
  const { t } = useTranslation('trainers');
  const average = getAverageSteps(days);
  if (average === null) {
    return (
      <EmptyState icon="footsteps-outline" title={t('client.noSteps', { count: days.length })} />
    );
  }
  const formatSteps = (steps: number | null): string =>
    t('client.steps', { value: formatNumber(steps) });
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">{t('client.dailyAverage')}</Text>
        <Text variant="heading">{formatSteps(average)}</Text>
      </Stack>
      <BarChart
        color="info"
        height={96}
        referenceValue={average}
        bars={days.map(({ date, steps }, index) => ({
          id: date,
          value: steps ?? 0,
          axisLabel: formatDate(date, 'weekdayShort'),
          accessibilityLabel: joinDetails(formatDate(date, 'weekday'), formatSteps(steps)),
          isHighlighted: index === days.length - 1,
        }))}
      />
    </Card>
  );
}
