import { getLogTotals } from '@fuelmark/domain/workoutProgress';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Stack, Text, TouchableCard } from '../../../components/ui';
import { WorkoutStats } from '../../../components/workouts/WorkoutStats';
import { useToday } from '../../../hooks/app/useClock';
import { formatRelativeDate } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

export function ClientLogs({ logs }: { logs: readonly WorkoutLog[] }): ReactNode {
  const { t } = useTranslation('trainers');
  const navigation = useAppNavigation();
  const today = useToday();
  if (logs.length === 0) {
    return (
      <EmptyState
        icon="barbell-outline"
        title={t('client.noLogs')}
        message={t('client.noLogsMessage')}
      />
    );
  }
  return logs.map((log) => {
    const date = formatRelativeDate(log.date, today);
    return (
      <TouchableCard
        key={log.id}
        label={`${log.title}, ${date}`}
        onPress={() => navigation.navigate('ClientLog', { log })}
      >
        <Stack gap="none">
          <Text variant="label">{date}</Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {log.title}
          </Text>
          {log.notes ? (
            <Text variant="caption" numberOfLines={2}>
              {log.notes}
            </Text>
          ) : null}
        </Stack>
        <WorkoutStats totals={getLogTotals(log)} />
      </TouchableCard>
    );
  });
}
