import { badgeColour, daysBetween, type Day } from '@zestover/core';
import clsx from 'clsx';
import { StyleSheet, View } from 'react-native';
import { fridgeWords } from '../i18n/fridge';
import { useToday } from '../store/clock';
import { colours, corners, layout, space, type Colour } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const LOOKS = {
  red: ['red', 'white'],
  orange: ['orange', 'ink'],
  green: ['mint', 'ink'],
  zest: ['zest', 'ink'],
  dark: ['panel', 'white'],
  white: ['white', 'ink'],
} satisfies Record<string, [fill: Colour, text: Colour]>;

export function Tag({ label, look, testID }: { label: string; look: keyof typeof LOOKS; testID?: string }) {
  const [fill, text] = LOOKS[look];
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor: colours[fill] }]}>
      <Text preset="tag" colour={text}>
        {label}
      </Text>
    </View>
  );
}

export function ExpiryBadge({ expiresOn }: { expiresOn: Day }) {
  const today = useToday();
  const colour = badgeColour(expiresOn, today);
  return (
    <Tag
      testID={clsx('badge', colour)}
      look={colour}
      label={fridgeWords.timeLeft(daysBetween(today, expiresOn))}
    />
  );
}

export function FactPill({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="xs" style={styles.pill}>
      <Icon name={icon} size={15} colour="body" />
      <Text preset="label">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...layout.slanted,
    borderRadius: corners.tag,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
    flexShrink: 1,
  },
  pill: {
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.white,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
});
