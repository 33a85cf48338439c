import type { FridgeItem } from '@zestover/core';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { nameCheckWords } from '../../i18n/fridge';
import { openItemSheet } from '../../store/item-sheet';

/** Items that the allergy check cannot read, each one tap from its sheet. */
export function NamesToCheck({ title, items }: { title: string; items: FridgeItem[] }) {
  if (items.length === 0) return null;
  return (
    <Card look="wash">
      <Column>
        <Text preset="label" colour="mintText">
          {title}
        </Text>
        <Text preset="small">{nameCheckWords.why}</Text>
      </Column>
      <Row wrap>
        {items.map((item) => (
          <Chip
            key={item.id}
            icon="pencil"
            label={item.name}
            aria-label={nameCheckWords.rename(item.name)}
            onPress={() => openItemSheet(item)}
          />
        ))}
      </Row>
    </Card>
  );
}
