import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, layout, space } from '../styles/theme';
import { Glints } from './Card';
import { useScrollingBody } from './Screen';

const OVERLAP = 48;

/** The body of a mint page: a header with a curved foot, which the first child overlaps. */
export function MintBody({ header, children }: { header: ReactNode; children: ReactNode }) {
  const { contentContainerStyle, ...scrolling } = useScrollingBody();
  return (
    <ScrollView {...scrolling} contentContainerStyle={styles.page}>
      <View style={styles.mint}>
        <Glints />
        <View style={styles.header}>{header}</View>
      </View>
      <View style={[contentContainerStyle, styles.overlap]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, backgroundColor: colours.page },
  mint: {
    backgroundColor: colours.mint,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    overflow: 'hidden',
  },
  header: {
    ...layout.column,
    gap: space.md,
    padding: space.side,
    paddingTop: space.sm,
    paddingBottom: OVERLAP + space.md,
  },
  overlap: { marginTop: -OVERLAP },
});
