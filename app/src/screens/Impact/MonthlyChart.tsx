import { addDays, roundTo, type Impact } from '@zestover/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { monthText } from '../../i18n/formats';
import { impactWords } from '../../i18n/impact';
import { useToday } from '../../store/clock';
import { colours, corners } from '../../styles/theme';
import { SAVINGS, savingText, type Saving } from './SavingsFigures';

const MONTHS_SHOWN = 6;
const TALLEST_BAR = 120;

function monthsUpTo(month: string, count: number): string[] {
  return count === 0 ? [] : [...monthsUpTo(addDays(`${month}-01`, -1).slice(0, 7), count - 1), month];
}

export function MonthlyChart({ months }: Pick<Impact, 'months'>) {
  const [saving, setSaving] = useState<Saving>('savedKg');
  const bars = monthsUpTo(useToday().slice(0, 7), MONTHS_SHOWN).map((month) => ({
    month,
    value: months.find((totals) => totals.month === month)?.[saving] ?? 0,
  }));
  const highest = Math.max(...bars.map((bar) => bar.value));

  return (
    <Card>
      <ChipChoice
        label={impactWords.chartMeasure}
        options={SAVINGS}
        nameOf={(option) => impactWords.shortMeasures[option]}
        value={saving}
        onChange={setSaving}
      />
      <Row style={styles.bars}>
        {bars.map(({ month, value }) => (
          <Column
            key={month}
            grow
            centred
            gap="xs"
            accessible
            role="img"
            aria-label={`${monthText(month)}: ${savingText(saving, value)}`}
          >
            <Text preset="tag" maxFontSizeMultiplier={1.3}>
              {roundTo(value, value < 100 ? 1 : 0)}
            </Text>
            <View
              style={[
                styles.bar,
                value > 0 && { height: (value / highest) * TALLEST_BAR, backgroundColor: colours.mint },
              ]}
            />
            <Text preset="caption" colour="body" maxFontSizeMultiplier={1.3}>
              {monthText(month)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: {
    width: '80%',
    maxWidth: 48,
    minHeight: 4,
    borderRadius: corners.tag,
    backgroundColor: colours.hairline,
  },
});
