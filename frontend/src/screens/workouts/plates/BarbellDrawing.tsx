import { PLATE_WEIGHTS } from '@fuelmark/domain/workoutProgress';
import type { LoadUnit } from '@fuelmark/domain/workouts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { type ColorName, colors, radii, spacing } from '../../../constants/theme';

/** By the plate's index in PLATE_WEIGHTS. The heavy ones follow the colors of bumper plates. */
const PLATE_COLORS: Record<LoadUnit, readonly ColorName[]> = {
  kg: ['danger', 'info', 'warning', 'success', 'text', 'bronze', 'silver'],
  lb: ['info', 'warning', 'success', 'text', 'bronze', 'silver'],
};
const MAX_PLATE_HEIGHT = 104;
const HEIGHT_STEP = 11;
const MAX_LABELLED_PLATE_COUNT = 6;

/** One end of a loaded bar. */
export function BarbellDrawing({
  plates,
  unit,
}: {
  plates: readonly number[];
  unit: LoadUnit;
}): ReactElement {
  return (
    <Row aria-hidden gap="none" style={styles.drawing}>
      <View style={styles.shaft} />
      <View style={styles.collar} />
      <Row gap="xxs" isFlexible style={styles.plates}>
        <View style={styles.sleeve} />
        {plates.map((weight, index) => {
          const sizeIndex = PLATE_WEIGHTS[unit].indexOf(weight);
          const height = MAX_PLATE_HEIGHT - sizeIndex * HEIGHT_STEP;
          const backgroundColor = colors[PLATE_COLORS[unit][sizeIndex] ?? 'silver'];
          return (
            <View key={index} style={[styles.plate, { height, backgroundColor }]}>
              {plates.length <= MAX_LABELLED_PLATE_COUNT && (
                <Text variant="small" color="onAccent" align="center" allowFontScaling={false}>
                  {weight}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { height: MAX_PLATE_HEIGHT },
  shaft: { width: '18%', height: 10, marginLeft: -spacing.md, backgroundColor: colors.inputBorder },
  collar: {
    width: 12,
    height: 36,
    borderRadius: spacing.xxs,
    backgroundColor: colors.secondaryText,
  },
  plates: {
    height: '100%',
    paddingLeft: spacing.xxs,
    paddingRight: spacing.sm,
    overflow: 'hidden',
  },
  sleeve: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 16,
    borderTopRightRadius: spacing.xs,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.inputBorder,
  },
  plate: { width: 30, flexShrink: 1, justifyContent: 'center', borderRadius: radii.small - 2 },
});
