import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1A1A1A',
  card: '#252525',
  raised: '#2F2F2F',
  selected: '#424242',
  tabBar: '#2D2D2D',
  black: '#000000',
  divider: '#363636',
  track: '#3A3A3A',
  inputBorder: '#767676',
  /** For fills. Text and icons use accentText. */
  accent: '#FF6200',
  onAccent: '#1A1A1A',
  accentText: '#FF8540',
  text: '#FFFFFF',
  secondaryText: '#B0B0B0',
  success: '#63D394',
  danger: '#FF7A70',
  warning: '#FFCB57',
  info: '#6AAEFF',
  protein: '#FF8F4D',
  carbs: '#6AAEFF',
  fat: '#FFCB57',
  fiber: '#63D394',
  gold: '#F7CE46',
  silver: '#CDD5DF',
  bronze: '#DDA27A',
  unverified: '#FF7A70',
} as const;
export type ColorName = keyof typeof colors;

const TINT_OPACITY = 0.16;

/** Returns `color` as a translucent background. */
export function getTint(color: ColorName, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${colors[color === 'accentText' ? 'accent' : color]}${alpha}`;
}

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, input: 12, button: 14, card: 16, sheet: 24, full: 999 } as const;

/** Minimum heights. Controls grow with their text. */
export const heights = { button: 54, input: 50, touchTarget: 44, chip: 38, badge: 24 } as const;

export const durations = { short: 180, fill: 450 } as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -0.8, ...TABULAR },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  figure: { fontSize: 20, lineHeight: 25, fontWeight: '800', ...TABULAR },
  compactFigure: { fontSize: 17, lineHeight: 22, fontWeight: '800', ...TABULAR },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700', ...TABULAR },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700', ...TABULAR },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '800',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** With the phone's text size setting, large type grows less than body text, as system type does. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
  figure: 1.6,
  compactFigure: 1.9,
};

/** For headers and docked bars, whose content can neither wrap nor scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;
