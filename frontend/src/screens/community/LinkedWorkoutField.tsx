import { summarizeWorkout } from '@fuelmark/domain/feed';
import type { WorkoutLog } from '@fuelmark/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, RadioChips, Stack, SwitchRow } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useExerciseSummaries } from '../../hooks/workouts/useExerciseSummaries';
import { WorkoutSummaryPanel } from './WorkoutSummaryPanel';

interface LinkedWorkoutFieldProps {
  /** The newest first. */
  logs: readonly WorkoutLog[];
  value: string | null;
  onChange: (logId: string | null) => void;
}

export function LinkedWorkoutField({ logs, value, onChange }: LinkedWorkoutFieldProps): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'compose' });
  const exerciseSummaries = useExerciseSummaries();
  const [newestLog] = logs;
  const findLog = (logId: string | null): WorkoutLog | undefined =>
    logs.find(({ id }) => id === logId);
  const linkedLog = findLog(value);
  if (!newestLog) return null;
  return (
    <Card gap="none" style={styles.card}>
      <SwitchRow
        title={t('linkWorkout')}
        subtitle={t('linkWorkoutHint')}
        leading={<IconTile icon="barbell" />}
        value={linkedLog !== undefined}
        onChange={(isLinked) => onChange(isLinked ? newestLog.id : null)}
      />
      {linkedLog && (
        <Stack style={styles.preview}>
          {logs.length > 1 && (
            <RadioChips
              options={logs.map(({ id }) => id)}
              getLabel={(logId) => findLog(logId)?.title ?? ''}
              value={value}
              onChange={onChange}
            />
          )}
          <WorkoutSummaryPanel workout={summarizeWorkout(linkedLog, exerciseSummaries)} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  preview: { paddingBottom: spacing.md + 2 },
});
