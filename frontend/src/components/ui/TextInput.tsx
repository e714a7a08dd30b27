import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useContext } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import { colors, getTint, typography } from '../../constants/theme';
import { IsInSheetContext } from './useSurfaceColor';

type InputProps = NativeProps & { ref?: Ref<NativeTextInput> };

export interface TextInputProps extends InputProps {
  label: string;
}

/** Android paints the selection behind the text as given. iOS makes it translucent by itself. */
const SELECTION_COLOR = Platform.OS === 'android' ? getTint('accent', 0.4) : colors.accent;

/**
 * An input without a frame. In a sheet it makes the sheet rise with the keyboard. Keep its state
 * inside the sheet: props from outside arrive one render late, which resets the text and cursor.
 */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as ComponentType<InputProps>;
  return (
    <Input
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, color: colors.text, fontSize: typography.row.fontSize },
});
