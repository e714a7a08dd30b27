import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// On Android, a sheet's pan gesture cancels the scrolling of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { colors, getTint, heights, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (heights.touchTarget - heights.chip) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="accentText" />}
      <Text variant="control" color={isSelected ? 'accentText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface SelectProps<Option, Value = Option> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export interface RadioProps<Option> extends Omit<SelectProps<Option>, 'value'> {
  /** null while nothing is selected. */
  value: Option | null;
}

/** Selects any number of options, on wrapping lines. */
export function ChipGroup<Option extends string>({
  options,
  getLabel,
  value,
  onChange,
}: SelectProps<Option, Option[]>): ReactElement {
  const toggleOption = (option: Option): void =>
    onChange(
      value.includes(option) ? value.filter((other) => other !== option) : [...value, option],
    );
  return (
    <Row gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={value.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </Row>
  );
}

function RadioChipOptions<Option extends string | number>({
  options,
  getLabel,
  value,
  onChange,
}: RadioProps<Option>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={option}
      role="radio"
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
}

/** Selects one option, on wrapping lines. */
export function RadioChips<Option extends string | number>(
  props: RadioProps<Option>,
): ReactElement {
  return (
    <Row gap="sm" role="radiogroup" isWrapping>
      <RadioChipOptions {...props} />
    </Row>
  );
}

/** Selects one option, on a line that scrolls to the screen's edges. */
export function ChipBar<Option extends string | number>(props: SelectProps<Option>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <RadioChipOptions {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: heights.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint('accent') },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP },
});
