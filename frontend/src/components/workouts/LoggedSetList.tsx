import { getSetNumber } from '@fuelmark/domain/workoutDrafts';
import type { LoggedSet } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useWeightUnit } from '../../hooks/workouts/useWeightUnit';
import { formatSet } from '../../i18n/formatWorkout';
import { Row, Stack, Text } from '../ui';
import { SetNumber } from './SetNumber';

export function LoggedSetList({ sets }: { sets: readonly LoggedSet[] }): ReactElement {
  const unit = useWeightUnit();
  return (
    <Stack gap="xs">
      {sets.map((set, index) => (
        <Row key={index} accessible>
          <View style={styles.number}>
            <SetNumber type={set.type} number={getSetNumber(sets, index)} />
          </View>
          <Text>{formatSet(set, unit)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    padding: spacing.xxs,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
});
