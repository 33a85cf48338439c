import { StyleSheet } from 'react-native';
import { colours, corners, layout } from '../styles/theme';
import type { Action } from './Banner';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  actions: (Action & { icon: IconName })[];
  onWhite?: boolean;
}

/** With the icon above the label, three of these fit across the narrowest phone. */
export function ActionTiles({ actions, onWhite }: Props) {
  return (
    <Row style={styles.tiles}>
      {actions.map(({ label, icon, onPress }) => (
        <Card
          key={label}
          look={onWhite ? 'wash' : 'white'}
          style={[styles.tile, onWhite && styles.grey]}
          onPress={onPress}
        >
          <Icon name={icon} size={22} colour="mintText" />
          <Text preset="tag" centred>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { ...layout.centred, flex: 1, gap: 2, padding: 0, paddingVertical: 10, borderRadius: corners.row },
  grey: { backgroundColor: colours.page },
});
