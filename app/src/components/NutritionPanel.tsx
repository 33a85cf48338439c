import { StyleSheet } from 'react-native';
import { recipeWords } from '../i18n/cook';
import { colours, corners, space } from '../styles/theme';
import { Bar } from './Bar';
import { Card } from './Card';
import { Column, Spread } from './Stack';
import { Text } from './Text';

const MACROS = [
  ['proteinG', 'protein'],
  ['carbsG', 'carbs'],
  ['fatG', 'coral'],
] as const;

export function NutritionPanel({
  figures,
}: {
  figures: Record<'kcal' | 'proteinG' | 'carbsG' | 'fatG', number>;
}) {
  const allGrams = figures.proteinG + figures.carbsG + figures.fatG;
  return (
    <Card row style={styles.panel}>
      <Column centred style={styles.disc}>
        <Text preset="figure">{figures.kcal}</Text>
        <Text preset="caption" colour="body">
          {recipeWords.kcalUnit}
        </Text>
      </Column>
      <Column grow gap="sm">
        {MACROS.map(([macro, colour]) => (
          <Column key={macro} gap="xs">
            <Spread>
              <Text preset="small" colour="body">
                {recipeWords.macros[macro]}
              </Text>
              <Text preset="label">{Math.round(figures[macro])} g</Text>
            </Spread>
            <Bar share={figures[macro] / allGrams} colour={colour} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.side },
  disc: {
    minWidth: 92,
    minHeight: 92,
    padding: space.sm,
    borderRadius: corners.round,
    borderWidth: 5,
    borderColor: colours.mint,
  },
});
