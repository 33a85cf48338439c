import { useQuery } from '@tanstack/react-query';
import type { DishKind, Picture, Recipe } from '@zestover/core';
import { pictureOf } from '../../components/FoodPicture';
import { FramedImage, type FrameSize } from '../../components/FramedImage';
import { Tag } from '../../components/Tag';
import { useAccount, useDevice } from '../../hooks/contexts';
import { useUser } from '../../hooks/use-resource';
import { recipeWords } from '../../i18n/cook';

const DISH_PICTURES: Partial<Record<DishKind, Picture>> = {
  soup: 'bowl-with-spoon',
  stew: 'pot-of-food',
  curry: 'curry-rice',
  pasta: 'spaghetti',
  noodles: 'steaming-bowl',
  rice: 'cooked-rice',
  bowl: 'steaming-bowl',
  'stir-fry': 'shallow-pan-of-food',
  fritters: 'falafel',
  toast: 'bread',
  salad: 'green-salad',
  traybake: 'shallow-pan-of-food',
  tart: 'pie',
  pizza: 'pizza',
  eggs: 'cooking',
  pancakes: 'pancakes',
  wrap: 'burrito',
};

interface Props {
  recipe: Recipe;
  size: FrameSize;
  /** A friend's recipe cannot be given an image. */
  isOwn?: boolean;
}

/** A subscriber's image arrives after the text. Until then, and if it fails, the placeholder shows. */
export function RecipeImage({ recipe, size, isOwn = true }: Props) {
  const { api } = useAccount();
  const { apiUrl } = useDevice();
  const { isPro } = useUser();
  const illustrated = useQuery({
    queryKey: ['recipe-image', recipe.id],
    queryFn: async () => (await api('illustrateRecipe', { params: { id: recipe.id } })).imageUrl,
    enabled: isPro && isOwn && !recipe.imageUrl,
    staleTime: 'static',
  });
  const path = recipe.imageUrl ?? illustrated.data;
  const [mainFood = { name: recipe.title }] = [...recipe.haveIngredients, ...recipe.addIngredients];

  return (
    <FramedImage
      size={size}
      uri={path ? apiUrl + path : undefined}
      placeholder={DISH_PICTURES[recipe.kind] ?? pictureOf(mainFood)}
      tag={!path && !isPro && size !== 'thumbnail' && <Tag look="zest" label={recipeWords.proImage} />}
    />
  );
}
