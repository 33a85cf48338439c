import { startTransition, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import {
  PanGestureHandler,
  State,
  type PanGestureHandlerStateChangeEvent,
} from 'react-native-gesture-handler';
import { colours, corners, layout, space, type Colour } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 88;
const SIDEWAYS_BY: [number, number] = [-10, 10];
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;
const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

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

function createSlide() {
  const drag = new Animated.Value(0);
  const rest = new Animated.Value(0);
  const offset = Animated.add(rest, drag);
  return {
    offset,
    style: { transform: [{ translateX: offset }] },
    follow: Animated.event([{ nativeEvent: { translationX: drag } }], DRIVER),
    placeAt(place: number) {
      drag.setValue(0);
      rest.setValue(place);
    },
    glideTo(toValue: number, onArrival: () => void) {
      Animated.timing(rest, { toValue, duration: 160, ...DRIVER }).start(
        ({ finished }) => finished && onArrival(),
      );
    },
  };
}

/** Not gesture-handler's Swipeable, which measures every row three times and redraws it after each. */
export function SwipeRow({ actions, onPress, children }: Props) {
  const [slide] = useState(createSlide);
  const [restsAt, setRestsAt] = useState(0);
  const [isMoving, setMoving] = useState(false);
  const isShut = restsAt === 0 && !isMoving;
  // A browser reports the end of a drag as a press too.
  const wasDragged = useRef(false);

  function settleAt(place: number) {
    setRestsAt(place);
    setMoving(true);
    slide.glideTo(place, () => {
      wasDragged.current = false;
      setMoving(false);
    });
  }

  function press() {
    if (wasDragged.current) return;
    if (restsAt === 0) onPress();
    else settleAt(0);
  }

  function onStateChange({ nativeEvent: pan }: PanGestureHandlerStateChangeEvent) {
    if (pan.state === State.BEGAN) wasDragged.current = false;
    if (pan.state === State.ACTIVE) {
      wasDragged.current = true;
      slide.placeAt(restsAt);
      setMoving(true);
    }
    if (pan.oldState !== State.ACTIVE) return;
    const place = restsAt + pan.translationX;
    // A drag that the system took over decides nothing.
    const aim = pan.state === State.END ? place + pan.velocityX * FLICK_SECONDS : restsAt;
    if (restsAt === 0 && aim > ACTION_WIDTH) {
      slide.placeAt(0);
      startTransition(() => setMoving(false));
      return actions[0]?.onPress();
    }
    const uncovers = aim < restsAt + (restsAt === 0 ? -ACTION_WIDTH : ACTION_WIDTH / 2);
    slide.placeAt(place);
    settleAt(uncovers ? -ACTION_WIDTH * (actions.length - 1) : 0);
  }

  return (
    <View>
      {/* A shut row draws no actions, which keeps it cheap and hidden buttons out of a screen reader's way. */}
      {isMoving && restsAt === 0 && (
        <Actions side="left" actions={actions.slice(0, 1)} offset={slide.offset} />
      )}
      {!isShut && <Actions side="right" actions={actions.slice(1)} offset={slide.offset} />}
      <PanGestureHandler
        activeOffsetX={SIDEWAYS_BY}
        touchAction="pan-y"
        onGestureEvent={slide.follow}
        onHandlerStateChange={onStateChange}
      >
        <Animated.View style={slide.style}>{children(press)}</Animated.View>
      </PanGestureHandler>
    </View>
  );
}

interface ActionsProps {
  side: 'left' | 'right';
  actions: SwipeAction[];
  offset: Animated.AnimatedAddition<number>;
}

function Actions({ side, actions, offset }: ActionsProps) {
  const opacity = offset.interpolate({
    inputRange: [-1, 1],
    outputRange: side === 'left' ? [0, 1] : [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.actions, styles[side], { opacity }]}>
      {actions.map(({ label, icon, colour, onPress }) => {
        const content = colour === 'red' ? 'white' : 'ink';
        return (
          <Touchable
            key={label}
            style={[styles.action, { backgroundColor: colours[colour] }]}
            onPress={onPress}
          >
            <Icon name={icon} colour={content} />
            <Text preset="tag" colour={content} centred>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  left: { left: 0 },
  right: { right: 0 },
  action: {
    ...layout.centred,
    width: ACTION_WIDTH - 2 * space.xs,
    marginHorizontal: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.row,
  },
});
