import { localDay, type DishScan } from '@zestover/core';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { recipeWords } from '../../i18n/cook';
import { capitalised, factsText, shortDayText } from '../../i18n/formats';
import { dishWords } from '../../i18n/scan';
import { useRoutes } from '../../navigation/routes';
import { space } from '../../styles/theme';
import { DishPhoto } from './DishPhoto';
import { NutriScore } from './NutriScore';

export function DishScanRow({ scan }: { scan: DishScan }) {
  const routes = useRoutes();
  const facts = [
    shortDayText(localDay(new Date(scan.createdAt))),
    `${scan.score}/100`,
    recipeWords.kcal(scan.kcal),
  ];
  return (
    <Card row style={{ padding: space.md }} onPress={() => routes.push('DishResult', { scan })}>
      <DishPhoto scan={scan} size="thumbnail" />
      <Column grow>
        <Text preset="name">{capitalised(scan.title)}</Text>
        <Text preset="small" colour="body">
          {factsText(...facts)}
        </Text>
      </Column>
      <NutriScore grade={scan.nutriScore} alone />
    </Card>
  );
}

export function IndicativeNotice() {
  return (
    <Text preset="caption" colour="body" centred grow>
      {dishWords.notice}
    </Text>
  );
}
