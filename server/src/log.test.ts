import { expect, test } from 'vitest';
import { useServer } from '../../test/server/harness';
import { fixedReceiptReader, liveIn } from '../../test/server/lived-in-account';

const server = await useServer({ parts: { receiptReader: fixedReceiptReader } });

test('the log names routes and faults, and holds no code, token, address, allergy or photo', async () => {
  const sam = await server.signIn({ subscribed: true, preferences: { allergies: ['lupin'] } });
  const { link } = await liveIn(sam);
  await fetch(link.url);
  // PostgreSQL quotes the whole row when it breaks a check, and TypeORM adds the query's values.
  await server.query('ALTER TABLE users ADD CONSTRAINT broken CHECK (false) NOT VALID');
  const failing = sam.changeUser({ body: { addTerms: { allergies: ['sesame'] } } });
  await expect(failing).rejects.toMatchObject({ code: 'internal' });

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/r/:code","status":200');
  expect(log).toContain('"code":"23514","constraint":"broken"');
  for (const secret of [sam.token, sam.email, link.code, 'lupin', 'sesame', '10.0.', 'Leeks', '"Buffer"']) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${server.codeSentTo(sam.email)}\\b`));
});
