import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { commonWords } from '../i18n/common';
import { colours, disc, layout, shadows, space } from '../styles/theme';
import type { TabRoutes } from './routes';

const ICONS = { Fridge: 'nutrition', Cook: 'restaurant', Impact: 'leaf', Profile: 'person' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function tab(name: keyof TabRoutes) {
    const isActive = state.routeNames[state.index] === name;
    const colour = isActive ? 'ink' : 'quiet';
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        style={styles.tab}
        onPress={() => navigation.navigate(name)}
      >
        <View>
          <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} size={24} colour={colour} />
          {isActive && <View style={styles.dot} />}
        </View>
        <Text preset={isActive ? 'tag' : 'caption'} colour={colour} maxFontSizeMultiplier={1.3}>
          {commonWords.tabs[name]}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={commonWords.tabBar}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.tabs}>
        <Row grow role="tablist" style={styles.pair}>
          {tab('Fridge')}
          {tab('Cook')}
        </Row>
        <IconButton
          look="mint"
          icon="add"
          size={56}
          label={commonWords.addOrScan}
          style={styles.plus}
          onPress={() => navigation.navigate('Add')}
        />
        <Row grow role="tablist" style={styles.pair}>
          {tab('Impact')}
          {tab('Profile')}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.white, boxShadow: shadows.lifted },
  tabs: { ...layout.column, gap: 0, paddingVertical: 6 },
  pair: { gap: 0 },
  tab: { ...layout.centred, flex: 1, gap: 2, minHeight: 52 },
  dot: { ...disc(7, 'mint'), position: 'absolute', top: -1, right: -7 },
  plus: { marginTop: -space.md },
});
