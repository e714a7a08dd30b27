import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, heights, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useSurfaceColor } from './useSurfaceColor';

export interface TextFieldProps extends TextInputProps {
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown after the value, such as `g`. */
  unit?: string;
  isLabelHidden?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" align="flex-start" accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export function TextField({
  error,
  hint,
  leading,
  trailing,
  unit,
  isLabelHidden,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const backgroundColor = useSurfaceColor();
  return (
    <Stack style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {inputProps.label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          { backgroundColor },
          Boolean(trailing) && styles.withTrailing,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          {...inputProps}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit ? <Text color="secondaryText">{unit}</Text> : null}
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
  frame: {
    minHeight: heights.input,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  withTrailing: { paddingRight: spacing.xxs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, paddingVertical: spacing.md, paddingHorizontal: 0 },
  multiline: { minHeight: 112, maxHeight: 240, lineHeight: 23, textAlignVertical: 'top' },
});
