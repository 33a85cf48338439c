import type { Picture } from '@zestover/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, layout, TARGET } from '../styles/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export function IconTile({ icon, dark }: { icon: IconName; dark?: boolean }) {
  return (
    <View style={[styles.tile, dark && styles.darkTile]}>
      <Icon name={icon} size={22} colour={dark ? 'mint' : 'mintText'} />
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  watermark?: Picture;
  dark?: boolean;
  /** Takes the place of the chevron. */
  end?: ReactNode;
  onPress(): void;
}

export function MenuRow({ icon, title, detail, dark, end, ...card }: Props) {
  return (
    <Card row look={dark ? 'dark' : 'white'} {...card}>
      <IconTile icon={icon} dark={dark} />
      <Column grow>
        <Text preset="name" colour={dark ? 'white' : 'ink'}>
          {title}
        </Text>
        {detail && (
          <Text preset="small" colour={dark ? 'onPanel' : 'body'}>
            {detail}
          </Text>
        )}
      </Column>
      {end ?? <Icon name="chevron-forward" colour={dark ? 'white' : 'quiet'} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...layout.centred,
    width: TARGET,
    height: TARGET,
    borderRadius: 14,
    backgroundColor: colours.mintWash,
  },
  darkTile: { backgroundColor: colours.panelRaised },
});
