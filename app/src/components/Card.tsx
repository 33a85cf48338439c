import type { Picture } from '@zestover/core';
import { StyleSheet, View } from 'react-native';
import { colours, corners, shadows, space } from '../styles/theme';
import { Watermark } from './FoodPicture';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Partial<
  Pick<TouchableProps, 'onPress' | 'style' | 'children' | 'role' | 'aria-checked' | 'testID'>
> {
  look?: 'white' | 'mint' | 'dark' | 'wash';
  watermark?: Picture;
  /** Lays the children out side by side. */
  row?: boolean;
}

export function Card({ look = 'white', watermark, row, style, children, onPress, ...props }: Props) {
  const cardStyle = [
    styles.card,
    styles[look],
    row && styles.row,
    props['aria-checked'] !== undefined && styles.choice,
    props['aria-checked'] && styles.chosen,
    style,
  ];
  const content = (
    <>
      {look === 'mint' && <Glints />}
      {watermark && <Watermark picture={watermark} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

/** Two translucent circles that give a flat mint fill some depth. */
export function Glints() {
  return (
    <View style={styles.glints}>
      <View style={[styles.glint, { width: 190, height: 190, top: 8, right: -60 }]} />
      <View style={[styles.glint, { width: 110, height: 110, bottom: -55, left: -25 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.card, padding: space.lg, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  white: { backgroundColor: colours.white, boxShadow: shadows.soft },
  wash: { backgroundColor: colours.mintWash },
  mint: {
    backgroundColor: colours.mint,
    boxShadow: shadows.glow,
    borderRadius: corners.hero,
    padding: space.side,
  },
  dark: { backgroundColor: colours.panel, boxShadow: shadows.lifted },
  choice: { borderWidth: 2, borderColor: colours.white },
  chosen: { borderColor: colours.mintPressed },
  glints: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  glint: { position: 'absolute', borderRadius: corners.round, backgroundColor: colours.glint },
});
