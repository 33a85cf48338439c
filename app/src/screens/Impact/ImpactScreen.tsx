import type { Impact } from '@zestover/core';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FoodDisc, pictureOf } from '../../components/FoodPicture';
import { MintBody } from '../../components/MintBody';
import { NotLoaded } from '../../components/NotLoaded';
import { Page } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row, Spread } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { TabTitle } from '../../components/TabTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/use-resource';
import { amountText, capitalised, factsText, moneyText } from '../../i18n/formats';
import { impactWords } from '../../i18n/impact';
import { useRoutes } from '../../navigation/routes';
import { MonthlyChart } from './MonthlyChart';
import { SavingsFigures } from './SavingsFigures';

const MOST_WASTED_SHOWN = 5;

const weightText = (kg: number) => amountText({ quantity: kg, unit: 'kg' });

export function ImpactScreen() {
  const routes = useRoutes();
  const { data: impact, ...loading } = useResource('impact');
  return (
    <Page colour="mint">
      <MintBody
        header={
          <Row>
            <Column grow gap="sm">
              <TabTitle onMint overline={impactWords.overline} title={impactWords.title} />
              <Row>{impact && <Tag look="white" label={impactWords.meals(impact.meals)} />}</Row>
            </Column>
            <FoodDisc picture="seedling" size={72} colour="white" />
          </Row>
        }
      >
        <Card>{impact ? <SavingsFigures savings={impact} /> : <NotLoaded {...loading} />}</Card>
        <SyncStatus />
        {impact && (
          <>
            <Section title={impactWords.monthly}>
              {impact.meals > 0 ? (
                <MonthlyChart months={impact.months} />
              ) : (
                <Card>
                  <EmptyState
                    picture="cooking"
                    message={impactWords.firstMeal}
                    action={{ label: impactWords.findRecipe, onPress: () => routes.navigate('Picker') }}
                  />
                </Card>
              )}
            </Section>
            <Wasted {...impact} />
            <Text preset="caption" colour="quiet">
              {impactWords.method}
            </Text>
          </>
        )}
      </MintBody>
    </Page>
  );
}

function Wasted({ wastedKg, wastedEur, mostWasted }: Impact) {
  return (
    <Section title={impactWords.wasted}>
      <Card>
        <Text preset="strong">
          {mostWasted.length > 0
            ? impactWords.wastedTotal(weightText(wastedKg), moneyText(wastedEur))
            : impactWords.nothingWasted}
        </Text>
        {mostWasted.slice(0, MOST_WASTED_SHOWN).map((food) => (
          <Row key={food.name} gap="md">
            <FoodDisc picture={pictureOf(food)} size={36} />
            <Spread grow>
              <Text numberOfLines={2}>{capitalised(food.name)}</Text>
              <Text preset="small" colour="body">
                {factsText(weightText(food.kg), impactWords.times(food.times))}
              </Text>
            </Spread>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
