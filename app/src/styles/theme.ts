import type { TextStyle, ViewStyle } from 'react-native';

export const colours = {
  mint: '#00C896',
  mintPressed: '#00A87E',
  mintWash: '#E0F7F1',
  mintText: '#007A5C',
  zest: '#EBFF00',
  ink: '#1A1A1A',
  body: '#57606F',
  quiet: '#667080',
  page: '#F5F7FA',
  white: '#FFFFFF',
  hairline: '#E2E7EA',
  outline: '#838D9B',
  panel: '#121212',
  panelRaised: '#2A2D2F',
  onPanel: '#C3CAD3',
  red: '#C9251C',
  redWash: '#FDECEA',
  coral: '#FF6B6B',
  orange: '#FFA801',
  orangeWash: '#FFF3D9',
  protein: '#4ECDC4',
  carbs: '#FFE66D',
  glint: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(18, 18, 18, 0.6)',
};
export type Colour = keyof typeof colours;

export const nutriScoreColours = {
  A: { fill: '#037A3E', text: 'white' },
  B: { fill: '#85BB2F', text: 'ink' },
  C: { fill: '#FECB02', text: 'ink' },
  D: { fill: '#EE8100', text: 'ink' },
  E: { fill: colours.red, text: 'white' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, side: 20, section: 24 };
export const corners = { tag: 8, field: 12, row: 16, card: 20, hero: 24, round: 999 };
export const TARGET = 44;

export const shadows = {
  soft: '0 4px 14px rgba(18, 18, 18, 0.06)',
  lifted: '0 8px 24px rgba(18, 18, 18, 0.16)',
  glow: '0 6px 16px rgba(0, 200, 150, 0.35)',
};

export const fonts = {
  regular: 'Rubik-Regular',
  semibold: 'Rubik-SemiBold',
  heavy: 'Rubik-ExtraBold',
  heavyItalic: 'Rubik-ExtraBoldItalic',
};

const preset = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typePresets = {
  result: preset(fonts.heavy, 48, 54, -1),
  headline: preset(fonts.heavyItalic, 36, 40, -1),
  title: preset(fonts.heavyItalic, 28, 34, -0.5),
  recipeTitle: preset(fonts.heavy, 28, 33, -0.5),
  figure: preset(fonts.heavy, 22, 28),
  heading: preset(fonts.heavyItalic, 22, 27, -0.3),
  section: preset(fonts.heavyItalic, 18, 23),
  name: preset(fonts.heavyItalic, 16, 21),
  strong: preset(fonts.semibold, 16, 22),
  body: preset(fonts.regular, 16, 23),
  label: preset(fonts.semibold, 14, 19),
  small: preset(fonts.regular, 14, 20),
  caption: preset(fonts.regular, 12, 16),
  tag: preset(fonts.heavyItalic, 12, 16),
  overline: { ...preset(fonts.semibold, 12, 16, 1.4), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const layout = {
  fill: { flex: 1 },
  /** Keeps lines readable on a tablet. */
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  slanted: { transform: [{ skewX: '-10deg' }] },
} satisfies Record<string, ViewStyle>;

export function disc(size: number, colour: Colour): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colours[colour],
    ...layout.centred,
  };
}
