export const lightColors = {
  background: '#EEF4F2',
  surface: '#FFFFFF',
  surfaceVariant: '#DCEAE5',
  border: '#D5E2DE',
  outline: '#748A87',
  text: '#14292A',
  textSecondary: '#526666',
  primary: '#0B6E67',
  onPrimary: '#FFFFFF',
  primaryContainer: '#0A4F4A',
  onPrimaryContainer: '#FFFFFF',
  onPrimaryContainerSecondary: '#C8DAD3',
  primaryContainerVariant: '#2C6863',
  accent: '#8A5A12',
  accentContainer: '#FBF1DC',
  accentBright: '#EBC077',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE6E3',
  inverseSurface: '#14292A',
  onInverseSurface: '#E8F1EE',
  inversePrimary: '#5CC9BC',
  heatmapLevel1: '#93C9BE',
  heatmapLevel2: '#45A195',
  heatmapLevel3: '#0B6E67',
  scrim: 'rgba(6, 20, 20, 0.55)',
  shadow: 'rgba(11, 110, 103, 0.09)',
};

export const darkColors = {
  background: '#0C1616',
  surface: '#162423',
  surfaceVariant: '#1F3735',
  border: '#263C3A',
  outline: '#6A827E',
  text: '#E8F1EE',
  textSecondary: '#9DB4B0',
  primary: '#5CC9BC',
  onPrimary: '#06201E',
  primaryContainer: '#12403C',
  onPrimaryContainer: '#FFFFFF',
  onPrimaryContainerSecondary: '#C8DAD3',
  primaryContainerVariant: '#335B57',
  accent: '#EBC077',
  accentContainer: '#2E2615',
  accentBright: '#EBC077',
  error: '#F2A29B',
  onError: '#3B0907',
  errorContainer: '#3A1D1A',
  inverseSurface: '#E8F1EE',
  onInverseSurface: '#14292A',
  inversePrimary: '#0B6E67',
  heatmapLevel1: '#27665F',
  heatmapLevel2: '#3D9B90',
  heatmapLevel3: '#5CC9BC',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export const coverColors = {
  bavli: '#7A2E2E',
  yerushalmi: '#8A5A12',
  mishnah: '#1F5C8B',
  mishnah_berurah: '#0A4F4A',
  mishneh_torah: '#4B3F78',
  tanya: '#4F6B34',
  likutei_moharan: '#2F5D6B',
  yalkut_shimoni: '#6B4A2F',
  shemirat_halashon: '#6B2F55',
};

export const coverInitialColor = '#F3DFAE';

/** PostScript names. Each weight is a family of its own: never set fontWeight. */
export const fonts = {
  serifBold: 'FrankRuhlLibre-Bold',
  serifMedium: 'FrankRuhlLibre-Medium',
  regular: 'Assistant-Regular',
  semiBold: 'Assistant-SemiBold',
  bold: 'Assistant-Bold',
};

export const typography = {
  pageTitle: {fontFamily: fonts.serifBold, fontSize: 32, lineHeight: 40},
  heading: {fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 28},
  name: {fontFamily: fonts.serifMedium, fontSize: 19, lineHeight: 26},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {control: 12, card: 16, sheet: 24, pill: 999};

export const MIN_TOUCH_SIZE = 44;

export const MOTION_DURATION_MS = 200;
