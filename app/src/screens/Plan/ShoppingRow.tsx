import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { FoodPicture, pictureOf } from '../../components/FoodPicture';
import { Row, Spread } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tickbox } from '../../components/Tickbox';
import { newId } from '../../device/new-id';
import { useAccount } from '../../hooks/contexts';
import { useKnownPart } from '../../hooks/use-resource';
import { capitalised } from '../../i18n/formats';
import { shoppingWords } from '../../i18n/plan';
import { showToast } from '../../store/toast';
import { colours, corners, space } from '../../styles/theme';

/** The rows of an aisle join into one card. */
export const ShoppingRow = memo(function ShoppingRow({
  id,
  isFirst,
  isLast,
}: {
  id: string;
  isFirst: boolean;
  isLast: boolean;
}) {
  const { edit } = useAccount();
  const row = useKnownPart('shopping', (rows) => rows?.find((listed) => listed.id === id));
  if (!row) return null;
  const name = capitalised(row.name);

  const remove = () => {
    edit('deleteFromList', { row });
    // A deleted id is never reused, so Undo adds the row anew.
    showToast(shoppingWords.deleted(name), () =>
      edit('addToList', { row: { ...row, id: newId(), fromPlanId: null } }),
    );
  };

  return (
    <Row gap="xs" style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      <Tickbox checked={row.bought} onPress={() => edit('tickOnList', { row, bought: !row.bought })}>
        <FoodPicture picture={pictureOf(row)} size={24} />
        <Spread grow>
          <Text
            testID="shopping-name"
            preset="strong"
            colour={row.bought ? 'quiet' : 'ink'}
            numberOfLines={3}
            style={row.bought && styles.struck}
          >
            {name}
          </Text>
          <Text preset="small" colour="body">
            {shoppingWords.amount(row)}
          </Text>
        </Spread>
      </Tickbox>
      <IconButton look="link" icon="trash-outline" label={shoppingWords.deleteRow(name)} onPress={remove} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: colours.white, padding: space.xs, paddingLeft: space.lg },
  divided: { borderTopWidth: 1, borderTopColor: colours.page },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
  struck: { textDecorationLine: 'line-through' },
});
