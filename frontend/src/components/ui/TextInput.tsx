import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useContext } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import { colors, typography } from '../../constants/theme';
import { IsInSheetContext } from './useSurfaceColor';

type InputProps = NativeProps & { ref?: Ref<NativeTextInput> };

export interface TextInputProps extends InputProps {
  label: string;
}

/** An input without a frame. In a sheet it makes the sheet rise with the keyboard. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as ComponentType<InputProps>;
  return (
    <Input
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, color: colors.text, fontSize: typography.row.fontSize },
});
