import Ionicons from '@expo/vector-icons/Ionicons';
import heavy from '../../assets/fonts/Rubik-ExtraBold.ttf';
import heavyItalic from '../../assets/fonts/Rubik-ExtraBoldItalic.ttf';
import regular from '../../assets/fonts/Rubik-Regular.ttf';
import semibold from '../../assets/fonts/Rubik-SemiBold.ttf';
import { fonts } from './theme';

export const FONT_FILES = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.heavy]: heavy,
  [fonts.heavyItalic]: heavyItalic,
  ...Ionicons.font,
};
