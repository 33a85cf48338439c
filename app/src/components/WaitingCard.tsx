import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { commonWords } from '../i18n/common';
import { space } from '../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TURN_MS = 2400;

export function WaitingCard({
  message,
  onCancel,
  children,
}: {
  message: string;
  onCancel(): void;
  children?: ReactNode;
}) {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const turning = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: TURN_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    turning.start();
    return () => turning.stop();
  }, [turn]);

  const rotate = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  return (
    <Card style={styles.card}>
      <Animated.View style={{ transform: [{ rotate }] }}>
        <Icon name="sparkles" size={48} colour="mint" />
      </Animated.View>
      <Text role="alert" preset="name" centred>
        {message}
      </Text>
      {children}
      <Button small look="plain" label={commonWords.cancel} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    marginVertical: 'auto',
    width: 260,
    maxWidth: '100%',
    gap: space.lg,
    padding: space.section,
  },
});
