import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, heights, radii, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import type { SelectProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useEvenWrapStyle } from './useEvenWrapStyle';
import { useSurfaceColor } from './useSurfaceColor';

export function SegmentedControl<Option extends string | number>({
  options,
  getLabel,
  value,
  onChange,
}: SelectProps<Option>): ReactElement {
  const backgroundColor = useSurfaceColor();
  const isCompact = useIsCompact();
  const evenWrapStyle = useEvenWrapStyle(options.length);
  return (
    <View role="radiogroup" style={[styles.control, { backgroundColor }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getLabel(option)}
          aria-checked={option === value}
          haptic="selection"
          hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            !isCompact && styles.equalWidth,
            evenWrapStyle,
            option === value && styles.selected,
          ]}
        >
          <Text
            variant="control"
            color={option === value ? 'text' : 'secondaryText'}
            align="center"
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  segment: {
    flexGrow: 1,
    minHeight: heights.chip,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.small + 1,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.selected },
});
