import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Body, Page } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { commonWords } from '../../i18n/common';
import { addWords } from '../../i18n/fridge';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { useWaysToAdd } from './use-ways-to-add';

export function AddScreen({ navigation }: ScreenProps<'Add'>) {
  const ways = Object.values(useWaysToAdd());
  return (
    <Page>
      <Body>
        <IconButton icon="close" label={commonWords.close} style={styles.close} onPress={navigation.goBack} />
        <Column gap="lg" style={styles.ways}>
          <Column gap="xs">
            <Text role="heading" preset="headline">
              {addWords.title}
            </Text>
            <Text preset="overline" colour="quiet">
              {addWords.overline}
            </Text>
          </Column>
          {ways.map((way) => (
            <MenuRow key={way.title} {...way} />
          ))}
        </Column>
      </Body>
    </Page>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end' },
  ways: { marginVertical: 'auto', paddingBottom: 2 * space.section },
});
