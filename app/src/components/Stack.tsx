import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout, space } from '../styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap, grow, centred, style, ...props }: Props & { centred?: boolean }) {
  return (
    <View style={[gap && gaps[gap], grow && styles.grow, centred && styles.centred, style]} {...props} />
  );
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean; centred?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Two things at either end of a line. The second moves below the first rather than squeeze it. */
export function Spread({ style, ...props }: Omit<Props, 'gap'>) {
  return <Row wrap style={[styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { ...layout.fill },
  centred: { ...layout.centred },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 2 },
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
