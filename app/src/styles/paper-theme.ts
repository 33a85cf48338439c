import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colours, corners, fonts } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: corners.field,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.mintText,
    error: colours.red,
    background: colours.white,
    surface: colours.white,
    onSurface: colours.ink,
    onSurfaceVariant: colours.quiet,
    outline: colours.outline,
  },
};
