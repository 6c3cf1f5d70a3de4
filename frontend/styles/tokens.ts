import type { TextStyle } from 'react-native';

export const colors = {
  teal: '#10464D',
  deep: '#0B3237',
  lagoon: '#2D5C62',
  mist: '#B9D6D5',
  seafoam: '#CFE7E4',
  mint: '#EAF7F6',
  coral: '#EB8C85',
  blush: '#FCE9E5',
  brick: '#8F3029',
  cream: '#FFFDED',
  sand: '#F4F1E1',
  line: '#E8E5D8',
  ink: '#1F2A2B',
  muted: '#5C6B6D',
  fieldBorder: '#7F8F90',
  green: '#1B7A4B',
  red: '#B33F37',
  amber: '#F5B83D',
  umber: '#3D2A00',
  straw: '#FDF0CF',
  ochre: '#6B4A00',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#0B323799',
  clear: '#FFFFFF00',
} as const;
export type ColorName = keyof typeof colors;

/** Grounds, each with the text colour that keeps a contrast of 4.5 on it. */
export const tones = {
  teal: { ground: 'teal', text: 'white' },
  seafoam: { ground: 'seafoam', text: 'teal' },
  mint: { ground: 'mint', text: 'teal' },
  coral: { ground: 'coral', text: 'deep' },
  blush: { ground: 'blush', text: 'brick' },
  sand: { ground: 'sand', text: 'muted' },
  straw: { ground: 'straw', text: 'ochre' },
  green: { ground: 'green', text: 'white' },
  amber: { ground: 'amber', text: 'umber' },
  red: { ground: 'red', text: 'white' },
} as const satisfies Record<string, { ground: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Space = keyof typeof spacing;

/** The half steps, for the insides of the kit's own small parts. */
export const halfSteps = { line: 2, tag: 6, bubble: 10, card: 14 } as const;

export const radii = { tight: 4, tag: 10, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  /** The least that anything tappable measures. */
  target: 44,
  control: 48,
  chip: 36,
  topBar: 60,
  hairline: 1,
  border: 1.5,
  ring: 3,
  dot: 10,
  icon: { sm: 15, md: 19, lg: 24, xl: 36 },
  avatar: { sm: 36, md: 46, lg: 66, xl: 92 },
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const shadows = {
  card: '0 1px 3px #10464D14',
  floating: '0 4px 12px #0B32373D',
} as const;

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  extrabold: 'PlusJakartaSans-ExtraBold',
} as const;

/** How far text follows the phone's size setting. */
export const textScales = {
  /** Every layout holds up to this. */
  most: 2,
  /** For text that stays in view, which has to leave the screen room for its content. */
  fixed: 1.3,
} as const;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fonts.extrabold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.extrabold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.extrabold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.extrabold, fontSize: 28, letterSpacing: 6, textAlign: 'center' },
  // A line height would push a text input's text off centre on iOS.
  input: { fontFamily: fonts.regular, fontSize: 15 },
} as const satisfies Record<string, TextStyle>;
export type TextPreset = keyof typeof typography;
