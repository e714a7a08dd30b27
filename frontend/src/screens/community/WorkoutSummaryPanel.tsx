import type { WorkoutSummary } from '@fuelmark/domain/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Inset, Row, Text } from '../../components/ui';
import { WorkoutStats } from '../../components/workouts/WorkoutStats';
import { spacing } from '../../constants/theme';
import { formatMinutes } from '../../i18n/formatWorkout';

export function WorkoutSummaryPanel({ workout }: { workout: WorkoutSummary }): ReactElement {
  const { t } = useTranslation('community');
  const hasSets = workout.setCount > 0;
  return (
    <Inset>
      <Row gap="sm">
        <Icon name="barbell" size={18} color="accentText" />
        <Text variant="bodyStrong" isFlexible>
          {workout.title}
        </Text>
        {workout.hasRecord && <Badge label={t('post.record')} icon="trophy" color="gold" />}
        {!hasSets && <Text variant="caption">{formatMinutes(workout.minutes)}</Text>}
      </Row>
      {hasSets && (
        <View style={styles.stats}>
          <WorkoutStats totals={workout} />
        </View>
      )}
    </Inset>
  );
}

// WorkoutStats is an Inset too. The margin cancels its padding.
const styles = StyleSheet.create({ stats: { margin: -spacing.md } });
