export const colorTokens = {
  screen: '#0E0E0D',
  card: '#181816',
  raised: '#222220',
  cardBorder: '#2B2A26',
  inputBorder: '#73736E',
  text: '#F6F5F0',
  secondaryText: '#A8A8A3',
  accent: '#FFC82C',
  onAccent: '#0E0E0D',
  success: '#4ADE80',
  warning: '#FFA24D',
  danger: '#FF7A75',
  blue: '#7CC4FF',
  violet: '#C9A7FF',
  // For the light surface of what is read outdoors.
  lightRaised: '#DAD8CE',
  warningOnLight: '#8A3B00',
  backdrop: '#000000B3',
} as const;

export type ColorToken = keyof typeof colorTokens;

export const disciplineColors = {
  speed: 'accent',
  freestyle: 'success',
  inline_hockey: 'blue',
  artistic: 'violet',
} as const satisfies Record<string, ColorToken>;

/** Returns the background for a label in `color`: that color at 16% opacity. */
export function getTint(color: ColorToken): string {
  return color === 'secondaryText' ? colorTokens.raised : `${colorTokens[color]}29`;
}

export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const borderRadii = { small: 8, medium: 12, large: 16, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
export const MAX_FONT_SCALE = 2;
export const MAX_FIXED_FONT_SCALE = 1.4;

export const textVariants = {
  figure: { fontSize: 60, lineHeight: 64, weight: 'serif' },
  display: { fontSize: 40, lineHeight: 44, weight: 'serif' },
  title: { fontSize: 26, lineHeight: 32, weight: 'serif' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
} as const;

export const fontFamilies = {
  latin: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    serif: 'Fraunces_700Bold',
  },
  kannada: {
    regular: 'NotoSansKannada_400Regular',
    semibold: 'NotoSansKannada_600SemiBold',
    bold: 'NotoSansKannada_700Bold',
    // Fraunces has no Kannada glyphs.
    serif: 'NotoSansKannada_700Bold',
  },
} as const;
