export const colors = {
  background: '#FAF8F4',
  surface: '#FFFFFF',
  inset: '#F2EFE8',
  border: '#E8E3D9',
  outline: '#8C8981',
  text: '#17191B',
  textSecondary: '#52575A',
  textTertiary: '#666B6E',
  accent: '#F2601F',
  onAccent: '#1D0D05',
  accentText: '#B8430F',
  accentTint: '#FFF1E8',
  success: '#1B7443',
  successTint: '#E6F4EB',
  danger: '#B3261E',
  dangerTint: '#FCEDEB',
  dangerBorder: '#F3CFCA',
  highlightBorder: '#F8D9C5',
  skippedCell: '#BDB8AD',
  partialCell: '#F9B08F',
  disabled: '#E8E3D9',
  scrim: 'rgba(23, 25, 27, 0.4)',
  illustration: '#C2B5A1',
} as const;

export type ColorName = keyof typeof colors;

export const highlightGradient = ['#FFE6D5', '#FFF8F3', '#FFFFFF'] as const;

export const categoryColors = {
  strength: '#E09A2B',
  power: '#8272E8',
  cardio: '#DB5A90',
  core: '#2FA592',
  recovery: '#5FA8E6',
  test: '#52575A',
} as const;

export const fontFamilies = {
  heading: 'Oswald_600SemiBold',
  body: 'Archivo_400Regular',
  bodyStrong: 'Archivo_600SemiBold',
  number: 'IBMPlexMono_500Medium',
} as const;

/** Oswald needs a line height of 1.3 times its size, or it clips accented capitals. */
export const textVariants = {
  display: { fontFamily: fontFamilies.heading, fontSize: 36, lineHeight: 47 },
  title: { fontFamily: fontFamilies.heading, fontSize: 26, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.bodyStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fontFamilies.number, fontSize: 17, lineHeight: 22 },
} as const;

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 20, input: 12, pill: 999 } as const;

export const minHeights = { button: 52, input: 48, touchTarget: 44 } as const;

export const shadows = {
  card: '0 1px 3px rgba(23, 25, 27, 0.04)',
  floating: '0 6px 24px rgba(23, 25, 27, 0.16)',
} as const;
