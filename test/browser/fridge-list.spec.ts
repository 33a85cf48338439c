import { expect, test } from './fixtures';
import { due, stock } from './kitchen';

test('a row that was swiped open shuts again by a tap or a swipe back, and stays in the fridge', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, due('Ham', 1));
  const phone = await openPhone(cook);
  const badge = phone.part('badge red');

  for (const shut of [() => badge.click(), () => phone.swipe(badge, 'right', 200)]) {
    await phone.swipe(phone.row('Ham'), 'left');
    await expect(phone.button('Thrown away')).toBeVisible();
    await shut();
    await expect(phone.button('Thrown away')).toBeHidden();
    await expect(phone.row('Ham')).toBeInViewport({ ratio: 1 });
  }
});

test('a long fridge draws only the rows near the screen, also once one has gone', async ({
  preview,
  openPhone,
}) => {
  const cook = await preview.signIn();
  await stock(cook, ...Array.from({ length: 80 }, (_, day) => due(`Jar ${day}.`, day)));
  const phone = await openPhone(cook);

  await expect(phone.row('Jar 13.')).toBeAttached();
  await phone.swipe(phone.row('Jar 0.'), 'right');
  // A list that had lost its place would draw more rows for as long as Undo shows.
  await expect(phone.button('Undo')).toBeVisible();
  await expect(phone.button('Undo')).toBeHidden();
  expect(await phone.rows.count()).toBeLessThan(30);
});
