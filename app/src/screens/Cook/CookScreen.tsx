import { isStillToCook } from '@zestover/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FoodDisc, FoodPicture } from '../../components/FoodPicture';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile, MenuRow } from '../../components/MenuRow';
import { NotLoaded } from '../../components/NotLoaded';
import { Body, Page } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { SyncStatus } from '../../components/SyncStatus';
import { TabTitle } from '../../components/TabTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useKnown, useResource, useUser } from '../../hooks/use-resource';
import { commonWords } from '../../i18n/common';
import { cookWords } from '../../i18n/cook';
import { fridgeWords } from '../../i18n/fridge';
import { shoppingWords } from '../../i18n/plan';
import { useRoutes } from '../../navigation/routes';
import { useToday } from '../../store/clock';
import { space, TARGET } from '../../styles/theme';
import { useFinishSoon } from '../Fridge/use-finish-soon';
import { RecipeRow } from './RecipeRow';
import { Tonight } from './Tonight';

const RECENT_RECIPES = 8;
const BASKET = ['tomato', 'broccoli', 'cheese-wedge', 'carrot'] as const;

export function CookScreen() {
  const routes = useRoutes();
  const { data: recipes, ...loading } = useResource('recipes');
  const { urgent, finishSoon } = useFinishSoon(useKnown('fridge'));
  const toBuy = useKnown('shopping')?.filter((row) => !row.bought);
  const week = useKnown('week');
  const today = useToday();
  // Seven planned dinners would push out everything that the cook asked for.
  const planned = week?.days.filter((day) => isStillToCook(day, today)).map((day) => day.recipeId);
  const recent = recipes?.filter(({ id }) => !planned?.includes(id)).slice(0, RECENT_RECIPES);
  const favourites = recipes?.filter((recipe) => recipe.favourite);

  return (
    <Page>
      <Body>
        <TabTitle overline={cookWords.overline} title={cookWords.title} />
        <SyncStatus />
        {week && <Tonight week={week} />}
        <WeekHero />
        <MenuRow
          dark
          icon="flash"
          title={fridgeWords.finishSoon}
          detail={urgent && cookWords.urgent(urgent.length)}
          onPress={finishSoon}
        />
        <Section title={cookWords.kitchen}>
          <Row wrap gap="md" style={styles.grid}>
            <Card watermark="tomato" style={styles.tall} onPress={() => routes.navigate('Picker')}>
              <Row wrap style={styles.basket}>
                {BASKET.map((picture) => (
                  <FoodDisc key={picture} picture={picture} colour="mintWash" />
                ))}
              </Row>
              <Tile {...cookWords.picker} />
            </Card>
            <Column gap="md" style={styles.pair}>
              <Card watermark="red-heart" style={styles.short} onPress={() => routes.navigate('Favourites')}>
                <Tile
                  icon="heart"
                  title={cookWords.favourites}
                  detail={favourites && cookWords.saved(favourites.length)}
                />
              </Card>
              <Card
                watermark="shopping-cart"
                style={styles.short}
                onPress={() => routes.navigate('Shopping')}
              >
                <Tile
                  icon="cart"
                  title={shoppingWords.title}
                  detail={toBuy && cookWords.toBuy(toBuy.length)}
                />
              </Card>
            </Column>
          </Row>
        </Section>
        <Section title={cookWords.recent}>
          {!recipes && <NotLoaded {...loading} />}
          {recent?.length === 0 && <Text colour="body">{cookWords.noRecent}</Text>}
          {recent?.map((recipe) => (
            <RecipeRow key={recipe.id} recipe={recipe} />
          ))}
        </Section>
      </Body>
    </Page>
  );
}

function WeekHero() {
  const routes = useRoutes();
  const { isPro } = useUser();
  return (
    <Card row look="mint" onPress={() => routes.navigate('Week')}>
      <Column grow gap="sm">
        <Row wrap>
          <Text preset="heading">{cookWords.week.title}</Text>
          {!isPro && <Tag look="zest" label={commonWords.pro} />}
        </Row>
        <Text preset="small">{cookWords.week.detail}</Text>
        <Row gap="xs">
          <Text preset="label">{cookWords.week.action}</Text>
          <Icon name="arrow-forward" size={16} />
        </Row>
      </Column>
      <FoodPicture picture="shallow-pan-of-food" size={72} />
    </Card>
  );
}

function Tile({ icon, title, detail }: { icon?: IconName; title: string; detail?: string }) {
  return (
    <>
      {icon && <IconTile icon={icon} />}
      <Column>
        <Text preset="name">{title}</Text>
        {detail && (
          <Text preset="small" colour="body">
            {detail}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tall: { flexGrow: 1, flexBasis: '47%', justifyContent: 'space-between' },
  pair: { flexGrow: 1, minWidth: '47%' },
  basket: { width: 2 * TARGET + space.sm },
  short: { gap: space.sm, padding: 14 },
});
