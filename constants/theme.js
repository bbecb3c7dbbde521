export const MAX_FONT_SCALE = 2;

const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
const radius = { control: 8, sheet: 20, round: 999 };
const size = { touch: 44, button: 50, header: 56, tabBar: 58, fab: 56, content: 680 };

// Each weight is a family of its own, as Android picks no weights from a font loaded at run time.
const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold'
};

const type = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 }
};

const lightColors = {
  header: '#23409A',
  onHeader: '#FFFFFF',
  accent: '#23409A',
  onAccent: '#FFFFFF',
  accentSoft: '#E3E8F7',
  ground: '#F2F2F3',
  panel: '#FFFFFF',
  sunken: '#E7E7E9',
  line: '#DCDDE0',
  outline: '#85878E',
  text: '#26272B',
  muted: '#5C5E65',
  danger: '#B3261E',
  dangerSoft: '#FBE9E7',
  success: '#1A6B3A',
  successSoft: '#E2F3E8',
  warning: '#7D4B00',
  warningSoft: '#FCF0D8',
  inverse: '#26272B',
  onInverse: '#FFFFFF',
  scrim: '#00000066',
  swatchEdge: '#0000001F',
  thumb: '#FFFFFF'
};

const darkColors = {
  ...lightColors,
  header: '#1B2F73',
  accent: '#A3B7FF',
  onAccent: '#0D1A4A',
  accentSoft: '#252D4D',
  ground: '#121213',
  panel: '#1E1E20',
  sunken: '#2C2C2F',
  line: '#37383C',
  outline: '#7C7E86',
  text: '#F1F1F2',
  muted: '#ABADB4',
  danger: '#FFA79E',
  dangerSoft: '#41211E',
  success: '#86D9A3',
  successSoft: '#193425',
  warning: '#F3C570',
  warningSoft: '#3B2E14',
  inverse: '#F1F1F2',
  onInverse: '#1B1C1F',
  scrim: '#00000099',
  swatchEdge: '#FFFFFF29'
};

const shadow = {
  panel: { boxShadow: '0 1px 2px #00000014' },
  floating: { boxShadow: '0 4px 14px #00000040' },
  thumb: { boxShadow: '0 0 0 1px #00000033, 0 1px 4px #00000059' }
};

const shared = { space, radius, size, fonts, type, shadow };

export const THEMES = {
  light: { ...shared, isDark: false, colors: lightColors },
  dark: { ...shared, isDark: true, colors: darkColors }
};
