import type { WorkoutHistory } from '@fuelmark/domain/workoutImport';
import { getPeriodTotals } from '@fuelmark/domain/workoutProgress';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Inset, Row, Section, Stack, Text } from '../../../components/ui';
import { LoggedExerciseCard } from '../../../components/workouts/LoggedExerciseCard';
import { formatDate } from '../../../i18n/format';
import { PeriodStats } from '../PeriodStats';

export function ImportTotals({
  history: { source, logs },
}: {
  history: WorkoutHistory;
}): ReactElement {
  const { t } = useTranslation('workouts');
  const totals = useMemo(() => getPeriodTotals(logs), [logs]);
  const formatLogDate = (index: number): string =>
    formatDate(logs.at(index)?.startedAt ?? 0, 'fullDate');
  return (
    <Card>
      <Row>
        <IconTile icon="document-text" />
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle">
            {t('import.sourceTitle', { source: t(`import.sources.${source}`) })}
          </Text>
          <Text variant="caption">
            {t('import.dateRange', { start: formatLogDate(-1), end: formatLogDate(0) })}
          </Text>
        </Stack>
      </Row>
      <Inset>
        <PeriodStats totals={totals} />
      </Inset>
    </Card>
  );
}

/** The new exercises, and the latest workout as a sample that the user can check from memory. */
export function ImportContents({
  history: { logs, customExercises },
}: {
  history: WorkoutHistory;
}): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <>
      {customExercises.length > 0 && (
        <Card gap="xs">
          <Text variant="bodyStrong">
            {t('import.customTitle', { count: customExercises.length })}
          </Text>
          <Text variant="caption" numberOfLines={6}>
            {customExercises.map(({ name }) => name).join(', ')}
          </Text>
        </Card>
      )}
      <Section title={t('import.latest')} />
      {logs[0]?.exercises.map((exercise, index) => (
        <LoggedExerciseCard key={index} exercise={exercise} />
      ))}
    </>
  );
}
