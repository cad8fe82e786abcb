/** Every colour of the app. Tailwind reads the same names in kebab case: `bg-accent-strong`. */
export const colours = {
  background: '#0f172a',
  surface: '#1e293b',
  raised: '#334155',
  border: '#334155',
  /** Outlines that identify a control, at 3:1 against the surface. */
  outline: '#7c8aa1',
  scrim: '#020617',

  primary: '#f8fafc',
  secondary: '#cbd5e1',
  muted: '#a3b1c6',
  white: '#ffffff',

  // A plain name is for text and icons; its `Strong` variant is a fill under white text.
  accent: '#b79bff',
  accentStrong: '#7c3aed',
  success: '#34d399',
  successStrong: '#15803d',
  warning: '#fdba74',
  danger: '#fca5a5',
  dangerStrong: '#b91c1c',
  info: '#7dd3fc',
} as const;

export const backgroundGradient = `linear-gradient(180deg, ${colours.background} 0%, #1e1b4b 58%, #2b2870 100%)`;

/** Each weight is its own font file, so `font-bold` selects a family. */
export const fontFamilies = {
  normal: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Font size and line height, by Tailwind name: `text-sm`. */
export const fontSizes = {
  xs: [12, 16],
  sm: [13, 18],
  md: [14, 20],
  base: [15, 21],
  lg: [16, 23],
  xl: [18, 22],
  '2xl': [22, 27],
  '3xl': [32, 38],
} as const;

export const sizes = {
  screenMargin: 16,
  /** A 44 px button with the pill's padding and border. */
  pillHeight: 54,
} as const;

export const ANIMATION_DURATION_MS = 200;

/** Appends an alpha channel to a `#rrggbb` colour. `opacity` is from 0 to 1. */
export function applyOpacity(colour: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colour + alpha.toString(16).padStart(2, '0');
}
