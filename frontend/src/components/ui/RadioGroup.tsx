import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { heights, spacing } from '../../constants/theme';
import type { RadioProps } from './Chip';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Selects one option from a vertical list. */
export function RadioGroup<Option extends string>({
  options,
  getLabel,
  value,
  onChange,
}: RadioProps<Option>): ReactElement {
  return (
    <Stack gap="none" role="radiogroup">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getLabel(option)}
          aria-checked={option === value}
          haptic="selection"
          onPress={() => onChange(option)}
          style={styles.option}
        >
          {option === value ? (
            <Icon name="radio-button-on" color="accentText" size={24} />
          ) : (
            <Icon name="radio-button-off" color="secondaryText" size={24} />
          )}
          <Text variant="row">{getLabel(option)}</Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
