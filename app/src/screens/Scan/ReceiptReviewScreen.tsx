import { changeReceipt, type Day, type Receipt, type ReceiptLine } from '@zestover/core';
import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { withRowChanged } from '../../api/resource';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { useListBody } from '../../components/list-body';
import { Screen } from '../../components/Screen';
import { Column, Spread } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { moneyText } from '../../i18n/formats';
import { fridgeWords } from '../../i18n/fridge';
import { receiptWords } from '../../i18n/scan';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { showToast } from '../../store/toast';
import { ReceiptLineRow, ReceiptLineSheet } from './ReceiptLine';

export function ReceiptReviewScreen({ navigation }: ScreenProps<'ReceiptReview'>) {
  const { reviews, edit } = useAccount();
  const receipt = useStore(reviews, (all) => all.receipt);
  const listBody = useListBody();
  const [editing, setEditing] = useState<ReceiptLine>();

  const saveLine = useCallback(
    (line: ReceiptLine) => {
      reviews.setState((all) => ({
        receipt: all.receipt && {
          ...all.receipt,
          lines: withRowChanged(all.receipt.lines, line.id, () => line),
        },
      }));
      setEditing(undefined);
    },
    [reviews],
  );

  if (!receipt) return null;
  const { id, purchasedOn, lines, currency } = receipt;
  const tickedCount = lines.filter((line) => line.included).length;

  function addTicked() {
    edit('confirmReceipt', { id, purchasedOn, lines });
    navigation.popTo('Tabs', { screen: 'Fridge' });
    reviews.setState({ receipt: undefined });
    showToast(fridgeWords.addedMany(tickedCount));
  }

  return (
    <Screen
      title={receiptWords.title}
      actions={
        <Button grow label={receiptWords.addTicked} disabled={tickedCount === 0} onPress={addTicked} />
      }
    >
      <FlatList
        {...listBody}
        data={lines}
        windowSize={11}
        renderItem={({ item }) => (
          <ReceiptLineRow line={item} currency={currency} onChange={saveLine} onEdit={setEditing} />
        )}
        ListHeaderComponent={<ReceiptSummary receipt={receipt} tickedCount={tickedCount} />}
      />
      {editing && (
        <ReceiptLineSheet
          line={editing}
          purchasedOn={purchasedOn}
          onSave={saveLine}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

function ReceiptSummary({ receipt, tickedCount }: { receipt: Receipt; tickedCount: number }) {
  const { reviews } = useAccount();
  const today = useToday();

  function settleDate(day: Day) {
    reviews.setState({
      receipt: { ...changeReceipt(receipt, { purchasedOn: day > today ? today : day }), dateDoubt: null },
    });
  }

  return (
    <Column gap="md">
      <Card>
        <Column>
          <Spread>
            <Text preset="section">{receipt.store ?? receiptWords.unknownStore}</Text>
            {receipt.total !== null && (
              <Text preset="figure">{moneyText(receipt.total, receipt.currency)}</Text>
            )}
          </Spread>
          <Text preset="small" colour="body">
            {receiptWords.ticked(tickedCount, receipt.lines.length)}
          </Text>
        </Column>
        <DateField
          label={receiptWords.boughtOn}
          hint={receiptWords.datesAreEstimates}
          day={receipt.purchasedOn}
          onChange={settleDate}
        />
      </Card>
      {receipt.dateDoubt && (
        <Banner
          tone="caution"
          title={receiptWords.checkDate}
          actions={[
            { label: receiptWords.boughtToday, onPress: () => settleDate(today) },
            { label: receiptWords.dateIsRight, onPress: () => settleDate(receipt.purchasedOn) },
          ]}
        >
          {receiptWords.doubts[receipt.dateDoubt]}
        </Banner>
      )}
      {receipt.addedBefore && (
        <Banner tone="caution" title={receiptWords.addedBefore}>
          {receiptWords.addedBeforeDetail}
        </Banner>
      )}
      {receipt.addsUp === false && (
        <Banner tone="caution" title={receiptWords.doesNotAddUp}>
          {receiptWords.doesNotAddUpDetail}
        </Banner>
      )}
    </Column>
  );
}
