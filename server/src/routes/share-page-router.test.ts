import { expect, test } from 'vitest';
import { recipeWith, times, useServer } from '../../../test/server/harness';

const FINGERPRINT = times(32, () => 'AB').join(':');
const server = await useServer({
  environment: {
    IOS_APP_ID: 'ABCDE12345.app.zestover',
    ANDROID_PACKAGE: 'app.zestover',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
  parts: { appUrl: 'zestover://' },
});

async function pageOf(recipe) {
  const sam = await server.signIn();
  const link = await sam.shareRecipe({ params: await sam.addRecipe({ body: recipe }) });
  const page = await (await fetch(link.url)).text();
  return { link, page, data: JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(page)![1]) };
}

test('the page has a preview, recipe data and a way into the app, and loads only from this server', async () => {
  const ingredients = [
    { name: 'leek', quantity: 1500, unit: 'g' },
    { name: 'eggs', quantity: 2, unit: 'pcs' },
  ];
  const { link, page, data } = await pageOf(recipeWith(ingredients, 'Leek tart'));
  expect(data).toMatchObject({
    '@type': 'Recipe',
    name: 'Leek tart',
    totalTime: 'PT20M',
    recipeIngredient: ['1.5 kg leek', '2 eggs'],
    recipeInstructions: [{ '@type': 'HowToStep', text: 'Cook it all.' }],
  });
  expect(page).toContain(`<meta property="og:image" content="${data.image}"`);
  expect(page).toContain(`href="zestover://r/${link.code}"`);

  const files = [...page.matchAll(/(?:src="|icon" href="|url\()([^")]+)/g)].map(
    ([, path]) => new URL(path, link.url),
  );
  expect(new Set(files.map((file) => file.origin))).toEqual(new Set([server.url]));
  for (const file of files) expect((await fetch(file)).status, file.pathname).toBe(200);
});

test('HTML in a title, an ingredient or a step stays text, in the JSON-LD too', async () => {
  const text = `"><!--</script><b onload='x'>Mac & cheese</b>`;
  const { page, data } = await pageOf({
    ...recipeWith([{ name: text, quantity: 1, unit: 'pcs' }], text),
    steps: [text],
  });
  expect(page).not.toMatch(/<b |<!--/);
  expect(page.match(/<\/script>/g)).toHaveLength(1);
  expect(page).toContain('content="&#34;&#62;&#60;!--');
  expect(data).toMatchObject({ name: text, recipeIngredient: [`1 ${text}`], recipeInstructions: [{ text }] });
});

test.each(['unknown', '%00'])(
  'the code %s gets a page that says the recipe is no longer shared',
  async (code) => {
    const response = await fetch(`${server.url}/r/${code}`);
    expect([response.status, await response.text()]).toEqual([
      404,
      expect.stringContaining('no longer shared'),
    ]);
  },
);

test("the association files name the app's ids", async () => {
  const read = async (file) => (await fetch(`${server.url}/.well-known/${file}`)).json();
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.zestover'], components: [{ '/': '/r/*' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.zestover', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
