import {
  type ExerciseSession,
  listProgressPoints,
  TRACKED_RECORDS,
} from '@fuelmark/domain/workoutProgress';
import type { TrackingType } from '@fuelmark/domain/workouts';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../../components/charts/LineChart';
import { Button, Card, SegmentedControl, Stack, Text } from '../../../components/ui';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useWeightUnit } from '../../../hooks/workouts/useWeightUnit';
import { formatDate, joinDetails } from '../../../i18n/format';
import { formatRecordChange, formatRecordValue } from '../../../i18n/formatWorkout';

interface ExerciseChartProps {
  sessions: readonly ExerciseSession[];
  tracking: TrackingType;
  /** null when `sessions` is the whole history. */
  onShowEarlier: (() => unknown) | null;
}

export function ExerciseChart({
  sessions,
  tracking,
  onShowEarlier,
}: ExerciseChartProps): ReactNode {
  const { t } = useTranslation('workouts');
  const unit = useWeightUnit();
  const playHaptic = useHaptics();
  const [selectedMetric, setSelectedMetric] = useState(TRACKED_RECORDS[tracking][0]);
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const allSeries = useMemo(
    () =>
      TRACKED_RECORDS[tracking]
        .map((metric) => ({ metric, points: listProgressPoints(sessions, metric) }))
        .filter(({ points }) => points.length > 0),
    [sessions, tracking],
  );
  const series = allSeries.find(({ metric }) => metric === selectedMetric) ?? allSeries[0];
  const firstPoint = series?.points[0];
  const point = series?.points.find(({ time }) => time === selectedTime) ?? series?.points.at(-1);
  if (!series || !firstPoint || !point) return null;

  const { metric, points } = series;
  const title = metric === 'setVolume' ? t('progress.sessionVolume') : t(`records.types.${metric}`);
  const change = point.value - firstPoint.value;
  return (
    <>
      {allSeries.length > 1 && (
        <SegmentedControl
          options={allSeries.map((item) => item.metric)}
          getLabel={(option) => t(`progress.metrics.${option}`)}
          value={metric}
          onChange={setSelectedMetric}
        />
      )}
      <Card>
        <Stack gap="none">
          <Text variant="label">{joinDetails(title, formatDate(point.time, 'monthDay'))}</Text>
          <Text variant="display">{formatRecordValue(metric, point.value, unit)}</Text>
          {points.length > 1 && (
            <Text variant="captionStrong" color={change > 0 ? 'success' : 'secondaryText'}>
              {t('progress.change', {
                change: formatRecordChange(metric, change, unit),
                date: formatDate(firstPoint.time, 'fullDate'),
              })}
            </Text>
          )}
        </Stack>
        <LineChart
          label={title}
          points={points}
          selectedPoint={point}
          onSelect={({ time }) => {
            playHaptic('selection');
            setSelectedTime(time);
          }}
          formatValue={(value) => formatRecordValue(metric, value, unit)}
          formatTime={(time) => formatDate(time, 'fullDate')}
        />
        {onShowEarlier && (
          <Button variant="link" label={t('progress.showEarlier')} onPress={onShowEarlier} />
        )}
      </Card>
    </>
  );
}
