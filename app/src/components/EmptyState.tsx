import type { Picture } from '@zestover/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../styles/theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { FoodDisc } from './FoodPicture';
import { Column } from './Stack';
import { Text } from './Text';

/** Below this height, a full-size picture pushes the button off the screen. */
const SHORT_SCREEN = 700;

interface Props {
  picture: Picture;
  title?: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, action, children }: Props) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Column centred gap="md" style={styles.empty}>
      <FoodDisc picture={picture} size={height / fontScale < SHORT_SCREEN ? 56 : 96} colour="mintWash" />
      {title && (
        <Text role="alert" preset="section" centred>
          {title}
        </Text>
      )}
      {message && (
        <Text colour="body" centred>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: space.lg, paddingHorizontal: space.md },
  action: { minWidth: 180, marginTop: space.xs },
});
