import { NUTRI_SCORE_LETTERS, type DishScan } from '@zestover/core';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { dishWords } from '../../i18n/scan';
import { corners, layout, nutriScoreColours } from '../../styles/theme';

/** The five letters with the dish's own enlarged, or with `alone` that letter by itself. */
export function NutriScore({ grade, alone }: { grade: DishScan['nutriScore']; alone?: boolean }) {
  return (
    <Row accessible role="img" aria-label={dishWords.graded(grade)} style={styles.strip}>
      {(alone ? [grade] : NUTRI_SCORE_LETTERS).map((letter) => {
        const { fill, text } = nutriScoreColours[letter];
        const isEnlarged = letter === grade && !alone;
        return (
          <View
            key={letter}
            style={[styles.letter, isEnlarged && styles.enlarged, { backgroundColor: fill }]}
          >
            <Text preset={isEnlarged ? 'recipeTitle' : 'label'} colour={text} allowFontScaling={false}>
              {letter}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 2 },
  letter: { ...layout.centred, width: 28, height: 34, borderRadius: corners.tag },
  enlarged: { width: 44, height: 54, borderRadius: corners.field },
});
