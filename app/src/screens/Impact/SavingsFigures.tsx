import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { kgText, moneyText } from '../../i18n/formats';
import { impactWords } from '../../i18n/impact';
import { space } from '../../styles/theme';

export const SAVINGS = ['savedKg', 'savedEur', 'savedCo2Kg'] as const;
export type Saving = (typeof SAVINGS)[number];

export const savingText = (saving: Saving, value: number) =>
  saving === 'savedEur' ? moneyText(value) : kgText(value);

export function SavingsFigures({ savings }: { savings: Record<Saving, number> }) {
  return (
    <Row wrap style={styles.figures}>
      {SAVINGS.map((saving) => (
        <Column key={saving} testID={saving} centred accessible>
          <Text preset="figure">{savingText(saving, savings[saving])}</Text>
          <Text preset="caption" colour="body">
            {impactWords.measures[saving]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-around', marginHorizontal: -space.sm },
});
