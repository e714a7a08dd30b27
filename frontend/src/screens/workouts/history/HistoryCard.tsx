import type { LocalDate } from '@fuelmark/domain/dates';
import { getLogTotals, listHeldRecords, type SummaryMap } from '@fuelmark/domain/workoutProgress';
import { type WorkoutLog, workoutLogsCollection } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '../../../components/SyncMark';
import { Badge, Row, Stack, SwipeToDelete, Text, TouchableCard } from '../../../components/ui';
import { WorkoutStats } from '../../../components/workouts/WorkoutStats';
import { useSyncedWriter } from '../../../hooks/sync/useSyncedWriter';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';
import { formatMinutes } from '../../../i18n/formatWorkout';
import { useAppNavigation } from '../../../navigation/routes';

interface HistoryCardProps {
  log: WorkoutLog;
  summaries: SummaryMap;
  today: LocalDate;
}

export function HistoryCard({ log, summaries, today }: HistoryCardProps): ReactElement {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const { deleteWithUndo } = useSyncedWriter(workoutLogsCollection);
  const date = formatRelativeDate(log.date, today);
  const totals = getLogTotals(log);
  const recordCount = listHeldRecords(log, summaries).length;
  const recordsLabel = recordCount > 0 && t('records.count', { count: recordCount });
  return (
    <SwipeToDelete key={log.id} onDelete={() => deleteWithUndo(log, t('log.deleted'))}>
      {(actionProps) => (
        <TouchableCard
          label={`${log.title}, ${date}`}
          accessibilityHint={joinDetails(
            formatMinutes(totals.minutes),
            t('setCount', { count: totals.setCount }),
            recordsLabel,
          )}
          onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
          {...actionProps}
        >
          <Row gap="xs" justify="space-between" isWrapping>
            <Stack gap="none" style={{ flexShrink: 1 }}>
              <Row gap="sm">
                <Text variant="label" color={log.date === today ? 'accentText' : undefined}>
                  {date}
                </Text>
                <SyncMark collectionName="workoutLogs" recordId={log.id} />
              </Row>
              <Text variant="cardTitle" numberOfLines={2}>
                {log.title}
              </Text>
            </Stack>
            {recordsLabel && <Badge icon="trophy" color="gold" label={recordsLabel} />}
          </Row>
          <WorkoutStats totals={totals} />
        </TouchableCard>
      )}
    </SwipeToDelete>
  );
}
