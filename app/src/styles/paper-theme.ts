import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colours, corners, fonts } from './theme';

// Paper's Babel plugin does not know this theme as MD3LightTheme, and would then bundle all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: corners.field,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colours.mintText,
    error: colours.red,
    background: colours.white,
    surface: colours.white,
    onSurface: colours.ink,
    onSurfaceVariant: colours.quiet,
    outline: colours.outline,
    outlineVariant: colours.hairline,
  },
};
