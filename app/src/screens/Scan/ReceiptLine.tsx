import { itemFromLine, needsPlainerName, type Day, type ReceiptLine } from '@zestover/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FoodPicture, pictureOf } from '../../components/FoodPicture';
import { Sheet, SheetPage } from '../../components/Sheet';
import { Column, Row, Spread } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Tickbox } from '../../components/Tickbox';
import { Touchable } from '../../components/Touchable';
import { useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { amountText, moneyText, shortDayText } from '../../i18n/formats';
import { nameCheckWords } from '../../i18n/fridge';
import { receiptWords } from '../../i18n/scan';
import { useToday } from '../../store/clock';
import { corners, space } from '../../styles/theme';
import { ItemFields } from '../Fridge/ItemFields';
import { useItemForm } from '../Fridge/use-item-form';

interface RowProps {
  line: ReceiptLine;
  currency: string;
  onChange(line: ReceiptLine): void;
  onEdit(line: ReceiptLine): void;
}

export const ReceiptLineRow = memo(function ReceiptLineRow({ line, currency, onChange, onEdit }: RowProps) {
  const isPast = line.estExpiresOn < useToday();
  const { preferences } = useUser();
  const price = line.priceEur ?? line.price;
  return (
    <Card row style={styles.row}>
      <Tickbox
        aria-label={line.name}
        checked={line.included}
        onPress={() => onChange({ ...line, included: !line.included })}
      />
      <Touchable style={styles.product} onPress={() => onEdit(line)}>
        <FoodPicture picture={pictureOf(line)} size={30} />
        <Column grow>
          <Spread>
            <Text preset="name" style={styles.name}>
              {line.name}
            </Text>
            {price !== null && (
              <Text preset="label">{moneyText(price, line.priceEur === null ? currency : 'EUR')}</Text>
            )}
          </Spread>
          <Text preset="caption" colour="quiet">
            {line.printed}
          </Text>
          <Spread>
            <Text preset="small" colour="body">
              {amountText(line)}
            </Text>
            {line.included && (
              <Text preset="label" colour={isPast ? 'red' : 'mintText'}>
                {receiptWords[isPast ? 'pastDate' : 'useBy'](shortDayText(line.estExpiresOn))}
              </Text>
            )}
          </Spread>
          {line.included && needsPlainerName(line.name, preferences) && (
            <Row>
              <Tag look="zest" label={nameCheckWords.flag} />
            </Row>
          )}
        </Column>
      </Touchable>
    </Card>
  );
});

interface SheetProps {
  line: ReceiptLine;
  purchasedOn: Day;
  onSave(line: ReceiptLine): void;
  onClose(): void;
}

export function ReceiptLineSheet({ line, purchasedOn, onSave, onClose }: SheetProps) {
  const form = useItemForm(itemFromLine(line, purchasedOn));
  const save = form.submitTo(({ name, quantity, unit, weightGrams, category, pricePaidEur, expiresOn }) =>
    onSave({
      ...line,
      name,
      quantity,
      unit,
      weightGrams,
      category,
      priceEur: pricePaidEur,
      estExpiresOn: expiresOn,
    }),
  );
  return (
    <Sheet label={receiptWords.editLine} onClose={onClose}>
      <SheetPage
        title={receiptWords.editLine}
        hasUnsaved={form.isDirty}
        actions={<Button grow label={commonWords.save} onPress={save} />}
      >
        <Text preset="caption" colour="quiet">
          {line.printed}
        </Text>
        <ItemFields form={form} />
      </SheetPage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, borderRadius: corners.row, paddingVertical: 10, paddingLeft: space.xs },
  // A long name leaves the price in its place. Only large text sends it below.
  name: { flexGrow: 1, flexBasis: '68%' },
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
