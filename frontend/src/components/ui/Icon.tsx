import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type ColorName, colors } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon grows with the text, but must still fit a tile or a button of fixed size. */
const MAX_FONT_SCALE = 1.3;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-hidden
    />
  );
}
