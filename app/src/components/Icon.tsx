import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colours, type Colour } from '../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Hidden from screen readers, which would read its glyph as part of a button's name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  colour = 'ink',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
});
