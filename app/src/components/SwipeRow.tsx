import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { colours, corners, layout, space, type Colour } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;

interface SwipeAction {
  label: string;
  icon: IconName;
  colour: Colour;
  onPress(): void;
}

interface Props {
  /** A swipe to the right does the first. A swipe to the left uncovers the others. */
  actions: SwipeAction[];
  onPress(): void;
  children(press: () => void): ReactNode;
}

export function SwipeRow({ actions, onPress, children }: Props) {
  // At rest the actions are not drawn, which keeps rows cheap and hidden buttons out of a screen reader's way.
  const [isSwiping, setSwiping] = useState(false);
  const isMoved = useRef(false);

  function setMoved(moved: boolean) {
    isMoved.current = moved;
    setSwiping(moved);
  }

  const drawActions = (shown: SwipeAction[]) => (
    <View style={[styles.actions, { width: shown.length * ACTION_WIDTH }]}>
      {isSwiping &&
        shown.map(({ label, icon, colour, onPress: act }) => {
          const content = colour === 'red' ? 'white' : 'ink';
          return (
            <Touchable
              key={label}
              style={[styles.action, { backgroundColor: colours[colour] }]}
              onPress={act}
            >
              <Icon name={icon} colour={content} />
              <Text preset="tag" colour={content} centred>
                {label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );

  return (
    <Swipeable
      containerStyle={styles.row}
      useNativeAnimations={Platform.OS !== 'web'}
      touchAction="pan-y"
      leftThreshold={ACTION_WIDTH}
      renderLeftActions={() => drawActions(actions.slice(0, 1))}
      renderRightActions={() => drawActions(actions.slice(1))}
      onSwipeableOpenStartDrag={() => setMoved(true)}
      onSwipeableClose={() => setMoved(false)}
      onSwipeableWillOpen={(side) => side === 'left' && actions[0]?.onPress()}
    >
      {children(() => isMoved.current || onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
  action: {
    ...layout.centred,
    flex: 1,
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.row,
  },
});
