import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  colors,
  maxFontScales,
  type TextVariant,
  typography,
} from '../../constants/theme';

/** Sets the default maxFontSizeMultiplier of every Text below it. */
export const MaxFontScaleContext = createContext<number | null>(null);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Default: secondaryText for `caption` and `label`, otherwise text. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isFlexible,
  style,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext) ?? maxFontScales[variant];
  const defaultColor = variant === 'caption' || variant === 'label' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
