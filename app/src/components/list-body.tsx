import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet, View, type CellRendererProps, type LayoutChangeEvent } from 'react-native';
import { space } from '../styles/theme';
import { useScrollingBody } from './Screen';

type CellProps = CellRendererProps<unknown>;

/**
 * The props that make a virtualised list the body of a page. Rows are spaced by padding: a list whose
 * window ends in a gap between its measured cells goes on to draw every row that it has.
 */
export function useListBody() {
  const { contentContainerStyle, ...scrolling } = useScrollingBody();
  return {
    ...scrolling,
    contentContainerStyle: [contentContainerStyle, styles.joined],
    ListHeaderComponentStyle: styles.spaced,
    CellRendererComponent: SpacedCell,
    windowSize: 3,
  };
}

const SpacedCell = (cell: CellProps) => <JoinedCell {...cell} style={styles.spaced} />;

export function JoinedCell({ index, style, onLayout, onFocusCapture, children }: CellProps) {
  const cell = useRef<View>(null);
  const measuredAt = useRef(index);
  const measure = useEffectEvent(() =>
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    ),
  );

  // A browser reports that a cell was resized, but not that it moved.
  useEffect(() => {
    if (Platform.OS === 'web' && index !== measuredAt.current) measure();
    measuredAt.current = index;
  }, [index]);

  return (
    <View ref={cell} {...{ style, onLayout, onFocusCapture }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  joined: { gap: 0 },
  spaced: { paddingBottom: space.md },
});
