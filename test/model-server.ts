import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { DishAnswer } from '../server/src/ai/dish-task';
import type { FridgeAnswer } from '../server/src/ai/fridge-task';
import type { ReceiptAnswer } from '../server/src/ai/receipt-task';
import type { WrittenRecipe } from '../server/src/ai/recipe-task';

type Reply = (response: ServerResponse) => void;

function sendJson(body: unknown, status = 200): Reply {
  return (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function text(content: string | null, finishReason = 'stop'): Reply {
  return sendJson({
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

const answer = <Answer>(content: Answer) => text(JSON.stringify(content));

const PLAIN_RECIPE: WrittenRecipe = {
  title: 'Tomato rice',
  kind: 'rice',
  minutes: 25,
  servings: 2,
  ingredients: [
    { name: 'tomato', quantity: 3, unit: 'pcs' },
    { name: 'rice', quantity: 150, unit: 'g' },
  ],
  steps: ['Boil the rice for 12 minutes.', 'Chop the tomatoes and stir them in.'],
};

/** What the model server can be told to do with a request. */
export const replies = {
  text,
  fridge: (...foods: string[]) => answer<FridgeAnswer>({ foods }),
  dish: (
    title: string,
    gramsByName: Record<string, number>,
    per100g = { kcal: 150, proteinG: 8, carbsG: 15, fatG: 6 },
  ) =>
    answer<DishAnswer>({
      title,
      foods: Object.entries(gramsByName).map(([name, grams]) => ({ name, grams, per100g })),
    }),
  receipt: (receipt: Partial<ReceiptAnswer>) =>
    answer<ReceiptAnswer>({
      store: null,
      date: null,
      currency: 'EUR',
      products: [],
      total: null,
      ...receipt,
    }),
  recipes: (...recipes: Partial<WrittenRecipe>[]) =>
    answer({ recipes: recipes.map((recipe) => ({ ...PLAIN_RECIPE, ...recipe })) }),
  image: (bytes: Buffer) => sendJson({ data: [{ b64_json: bytes.toString('base64') }] }),
  failure: (status: number) => sendJson({ error: { message: 'The model is not available.' } }, status),
  /** Never answers. */
  hang: (): Reply => () => {},
  /** Starts an answer and never finishes it. */
  stall: (): Reply => (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  after:
    (ms: number, reply: Reply): Reply =>
    (response) =>
      setTimeout(reply, ms, response),
};

/** A scriptable OpenAI-compatible server on loopback. It can be handed in wherever a `ModelServer` is wanted. */
export async function startModelServer() {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: unknown }[] = [];
  let script = [replies.failure(500)];

  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => undefined);
    requests.push({ path: request.url, headers: request.headers, body });
    (script.length > 1 ? script.shift() : script[0])?.(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    model: 'test-model',
    /** Those received since the last `replyWith`. */
    requests,
    /** Gives these replies in turn, and then repeats the last. */
    replyWith(...next: [Reply, ...Reply[]]) {
      script = next;
      requests.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
