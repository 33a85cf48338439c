import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { Column } from './Stack';
import { Text } from './Text';

export function TabTitle({ overline, title, onMint }: { overline: string; title: string; onMint?: boolean }) {
  return (
    <Column style={styles.title}>
      <Text preset="overline" colour={onMint ? 'ink' : 'mintText'}>
        {overline}
      </Text>
      <Text role="heading" preset="title">
        {title}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.sm, flexShrink: 1 } });
