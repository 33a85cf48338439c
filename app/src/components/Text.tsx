import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { colours, typePresets, type Colour } from '../styles/theme';

interface Props extends TextProps {
  preset?: keyof typeof typePresets;
  colour?: Colour;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  children: ReactNode;
}

export function Text({ preset = 'body', colour = 'ink', centred, grow, style, ...props }: Props) {
  return (
    <PaperText
      style={[
        styles.text,
        styles[preset],
        inks[colour],
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typePresets,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
