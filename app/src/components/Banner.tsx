import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, corners, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONES = {
  note: { fill: colours.mintWash, icon: 'information-circle', colour: 'mintText' },
  caution: { fill: colours.orangeWash, icon: 'alert-circle', colour: 'ink' },
  danger: { fill: colours.redWash, icon: 'warning', colour: 'red' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  tone: keyof typeof TONES;
  title: string;
  actions?: Action[];
  children?: ReactNode;
}

export function Banner({ tone, title, actions = [], children }: Props) {
  const { fill, icon, colour } = TONES[tone];
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Row style={styles.message}>
        <Icon name={icon} colour={colour} />
        <Column grow style={styles.words}>
          <Text preset="label" colour={colour}>
            {title}
          </Text>
          {children && <Text preset="small">{children}</Text>}
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} small look="plain" {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: corners.row, padding: space.md, justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  words: { alignSelf: 'center' },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
});
