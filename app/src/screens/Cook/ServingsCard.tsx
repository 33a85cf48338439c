import { LIMITS } from '@zestover/core';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { preferenceWords } from '../../i18n/account';
import { recipeWords } from '../../i18n/cook';

interface Props {
  writtenFor: number;
  value: number;
  onChange(servings: number): void;
}

export function ServingsCard({ writtenFor, ...stepper }: Props) {
  return (
    <Card>
      <Stepper
        label={preferenceWords.servings}
        max={Math.max(writtenFor, LIMITS.servings)}
        textOf={recipeWords.cookingFor}
        {...stepper}
      />
      {stepper.value !== writtenFor && (
        <Text preset="caption" colour="quiet" centred>
          {recipeWords.rescaled(writtenFor)}
        </Text>
      )}
    </Card>
  );
}
