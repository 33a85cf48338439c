import {
  findFood,
  findFoodsInProse,
  inHandiestUnit,
  roundTo,
  type Food,
  type Ingredient,
  type Picture,
  type Recipe,
} from '@zestover/core';
import { html, jsonLd, type Markup } from './html';
import { STYLES } from './styles';

interface Links {
  publicUrl: string;
  page: string;
  app: string;
}

const pictureOf = (food?: Food): Picture => food?.picture ?? 'fork-and-knife-with-plate';

/** In the plain form that recipe managers parse: "200 g leek", "2 egg". */
function ingredientLine({ name, ...amount }: Ingredient): string {
  const { quantity, unit } = amount.unit === 'g' || amount.unit === 'ml' ? inHandiestUnit(amount) : amount;
  return [roundTo(quantity, 3), unit !== 'pcs' && unit, name].filter(Boolean).join(' ');
}

function page(title: string, head: Markup, body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Zestover</title>
        <link rel="icon" href="../pictures/lime.svg" />
        ${head} ${STYLES}
      </head>
      <body>
        <header>
          <p class="eyebrow">Shared with you</p>
          <p class="brand">Zestover</p>
        </header>
        ${body}
      </body>
    </html>`.source;
}

export function recipePage(recipe: Recipe, links: Links): string {
  const { title, minutes, servings, kcalPerServing, steps } = recipe;
  const ingredients = [...recipe.haveIngredients, ...recipe.addIngredients];
  const mainFood = findFoodsInProse(title)[0] ?? findFood(ingredients[0]?.name ?? '');
  const imagePath = recipe.imageUrl ?? `/covers/${pictureOf(mainFood)}.png`;
  const facts = [
    `${minutes} min`,
    `Serves ${servings}`,
    ...(kcalPerServing ? [`${kcalPerServing} kcal each`] : []),
  ];

  const structured = jsonLd({
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: title,
    url: links.page,
    image: links.publicUrl + imagePath,
    totalTime: `PT${minutes}M`,
    recipeYield: String(servings),
    recipeIngredient: ingredients.map(ingredientLine),
    recipeInstructions: steps.map((text) => ({ '@type': 'HowToStep', text })),
    nutrition: kcalPerServing
      ? { '@type': 'NutritionInformation', calories: `${kcalPerServing} kcal` }
      : undefined,
  });
  const head = html`
    <meta property="og:type" content="article" />
    <meta property="og:site_name" content="Zestover" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${facts.join(' · ')}" />
    <meta property="og:url" content="${links.page}" />
    <meta property="og:image" content="${links.publicUrl + imagePath}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${structured}
  `;
  const ingredientRow = (ingredient: Ingredient) => html`
    <li>
      <img src="../pictures/${pictureOf(findFood(ingredient.name))}.svg" width="26" height="26" alt="" />
      ${ingredientLine(ingredient)}
    </li>
  `;
  const body = html`
    <main>
      <img class="cover" src="..${imagePath}" alt="" />
      <h1>${title}</h1>
      <ul class="facts">
        ${facts.map((fact) => html`<li>${fact}</li>`)}
      </ul>
      <h2>Ingredients</h2>
      <ul class="card">
        ${ingredients.map(ingredientRow)}
      </ul>
      <p class="note">
        In the app, this list is checked against your fridge and your allergies. Always read the labels on
        what you use.
      </p>
      <h2>Steps</h2>
      <ol class="card">
        ${steps.map((step) => html`<li>${step}</li>`)}
      </ol>
    </main>
    <footer><a class="button" href="${links.app}">Open in Zestover</a></footer>
  `;
  return page(title, head, body);
}

export function withdrawnPage(): string {
  const title = 'This recipe is no longer shared';
  const body = html`
    <main>
      <img class="cover" src="../covers/${pictureOf()}.png" alt="" />
      <h1>${title}</h1>
      <p>Check that you have the whole link, or ask your friend to share the recipe again.</p>
    </main>
  `;
  return page(title, html``, body);
}
