import { standingAt, type Recipe } from '@zestover/core';
import { Bar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { FoodDisc } from '../../components/FoodPicture';
import { MintBody } from '../../components/MintBody';
import { NotLoaded } from '../../components/NotLoaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row, Spread } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { useResource, useUser } from '../../hooks/use-resource';
import { communityWords } from '../../i18n/membership';
import type { ScreenProps } from '../../navigation/routes';
import { RecipeRow } from '../Cook/RecipeRow';

export function CommunityScreen({ navigation }: ScreenProps<'Community'>) {
  const user = useUser();
  const { data: community, ...loading } = useResource('community');
  const { points, tier, bonusScans, nextTier } = community ?? standingAt(user.points);

  return (
    <Screen title={communityWords.title} colour="mint">
      <MintBody
        header={
          <Row>
            <Column grow gap="xs">
              <Text testID="points" preset="result">
                {points} <Text preset="section">{communityWords.pointsUnit}</Text>
              </Text>
              <Row>
                <Tag look="zest" label={communityWords.chef(tier)} />
              </Row>
            </Column>
            <FoodDisc picture="trophy" size={72} colour="white" />
          </Row>
        }
      >
        <Card>
          <Text preset="name">
            {nextTier ? communityWords.toNext(nextTier.points - points, nextTier.tier) : communityWords.top}
          </Text>
          <Bar share={nextTier ? points / nextTier.points : 1} />
          {bonusScans > 0 && (
            <Text preset="small" colour="body">
              {communityWords.bonus(bonusScans)}
            </Text>
          )}
          {nextTier && (
            <Text preset="small" colour="body">
              {communityWords.reward(nextTier.tier, nextTier.points, nextTier.bonusScans)}
            </Text>
          )}
        </Card>
        <Section title={communityWords.shared}>
          {!community && <NotLoaded {...loading} />}
          {community?.recipes.length === 0 && (
            <EmptyState
              picture="cook"
              message={communityWords.noneShared}
              action={{
                label: communityWords.findRecipe,
                onPress: () => navigation.popTo('Tabs', { screen: 'Cook' }),
              }}
            />
          )}
          {community?.recipes.map((recipe) => (
            <SharedRow key={recipe.id} recipe={recipe} />
          ))}
        </Section>
      </MintBody>
    </Screen>
  );
}

function SharedRow({ recipe }: { recipe: Recipe }) {
  const { api, refresh } = useAccount();
  const { ask, dialog } = useConfirmation();
  const stopping = useRequest(
    () => api('stopSharing', { params: { id: recipe.id } }).then(() => refresh(['community'])),
    { onProblem: toastProblem },
  );
  return (
    <RecipeRow recipe={recipe}>
      <Spread>
        <Tag look="green" label={communityWords.adoptions(recipe.adoptions)} />
        <Button
          small
          look="link"
          label={communityWords.stop}
          busy={stopping.isRunning}
          onPress={() => ask(communityWords.stopQuestion, stopping.start)}
        />
      </Spread>
      {dialog}
    </RecipeRow>
  );
}
