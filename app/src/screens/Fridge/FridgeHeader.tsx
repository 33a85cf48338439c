import type { FridgeItem } from '@zestover/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTiles } from '../../components/ActionTiles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { TabTitle } from '../../components/TabTitle';
import { Text } from '../../components/Text';
import { fridgeWords } from '../../i18n/fridge';
import { colours, space, type Colour } from '../../styles/theme';
import { FridgeBanners } from './FridgeBanners';
import { useFinishSoon } from './use-finish-soon';
import { useWaysToAdd } from './use-ways-to-add';

export const FridgeHeader = memo(function FridgeHeader({ items }: { items?: FridgeItem[] }) {
  const finishing = useFinishSoon(items);
  return (
    <>
      <TabTitle overline={fridgeWords.overline} title={fridgeWords.title} />
      <SummaryPanel count={items?.length} {...finishing} />
      <WaysToAdd />
      <SyncStatus />
      <FridgeBanners urgent={finishing.urgent} />
    </>
  );
});

const WaysToAdd = memo(function WaysToAdd() {
  const { fridge, manual, receipt } = useWaysToAdd();
  return <ActionTiles actions={[fridge, manual, receipt].map((way) => ({ ...way, label: way.title }))} />;
});

function SummaryPanel({ count, urgent, finishSoon }: { count?: number } & ReturnType<typeof useFinishSoon>) {
  return (
    <Card row look="dark" style={styles.panel}>
      <Row style={styles.counts}>
        <Count count={count} label={fridgeWords.items(count)} colour="white" />
        <View style={styles.divider} />
        <Count
          count={urgent?.length}
          label={fridgeWords.dueSoon}
          colour={urgent?.length ? 'coral' : 'white'}
        />
      </Row>
      <Button small icon="flash" label={fridgeWords.finishSoon} onPress={finishSoon} />
    </Card>
  );
}

function Count({ count, label, colour }: { count?: number; label: string; colour: Colour }) {
  return (
    <Column centred accessible>
      <Text preset="figure" colour={colour}>
        {count ?? '–'}
      </Text>
      <Text preset="caption" colour="onPanel">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  counts: { flexGrow: 1, justifyContent: 'space-around' },
  divider: { width: 1, height: 32, backgroundColor: colours.glint },
});
