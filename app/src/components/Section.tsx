import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, layout, space } from '../styles/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <View style={styles.tick} />
        <Text role="heading" aria-level={2} preset="section" grow>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  tick: { ...layout.slanted, width: 5, height: 18, borderRadius: 2, backgroundColor: colours.mint },
});
