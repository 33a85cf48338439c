import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { replies, startModelServer } from '../../../test/model-server';
import { chatWith } from './chat';
import { FRIDGE_TASK } from './fridge-task';

const model = await startModelServer();
afterAll(model.close);
afterEach(() => vi.unstubAllEnvs());

const MILK = { foods: ['milk'] };
const JSON_TEXT = JSON.stringify(MILK);
const ask = (server = {}, signal = new AbortController().signal) =>
  chatWith({ ...model, ...server })(FRIDGE_TASK, { jpeg: Buffer.from('photo') }, signal);

test.each([
  ['in a code fence', `Here it is:\n\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ['after a think block', `<think>Perhaps {"foods": []}?</think>\n${JSON_TEXT}`],
])('an answer %s is read', async (_, text) => {
  model.replyWith(replies.text(text));
  expect(await ask()).toEqual(MILK);
});

test.each([
  ['JSON that is cut short', replies.text(JSON_TEXT.slice(0, -2))],
  ['an answer that ran out of tokens', replies.text(JSON_TEXT, 'length')],
  ['null content', replies.text(null)],
  ['prose', replies.text('I cannot see any food.')],
  ['JSON of another shape', replies.text('{"items": []}')],
  ['a name that cannot be stored', replies.fridge('mi\0lk')],
  ["another route's answer", replies.image(Buffer.from('image'))],
  ...[401, 403, 422, 429, 500].map((status) => [`status ${status}`, replies.failure(status)]),
])('%s is a model failure, and is not asked for again', async (_, reply) => {
  model.replyWith(reply);
  await expect(ask()).rejects.toMatchObject({
    code: 'model-failed',
    message: "The AI couldn't answer – try again.",
  });
  expect(model.requests).toHaveLength(1);
});

test('a server that is down is a model failure', async () => {
  const stopped = await startModelServer();
  await stopped.close();
  await expect(ask(stopped)).rejects.toMatchObject({ code: 'model-failed' });
});

test.each([
  ['never answers', replies.hang()],
  ['stops halfway through its answer', replies.stall()],
])('a server that %s is given up on at the deadline', async (_, reply) => {
  model.replyWith(reply);
  await expect(ask({}, AbortSignal.timeout(200))).rejects.toMatchObject({ code: 'timeout' });
});

test('only the key from our own settings is sent', async () => {
  const other = await startModelServer();
  vi.stubEnv('OPENAI_BASE_URL', other.baseUrl);
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-team: not-ours');
  for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID'])
    vi.stubEnv(`OPENAI_${name}`, 'not-ours');
  model.replyWith(replies.fridge('milk'));

  await ask();
  await ask({ apiKey: 'ours' });
  await other.close();

  expect(model.requests.map(({ headers }) => headers.authorization)).toEqual([undefined, 'Bearer ours']);
  expect(JSON.stringify(model.requests)).not.toContain('not-ours');
  expect(other.requests).toEqual([]);
});

test('no client is made without an address', () => {
  expect(() => chatWith({ baseUrl: '', model: 'any' })).toThrow('needs a full address');
});
