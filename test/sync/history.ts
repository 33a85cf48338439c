import { deepStrictEqual } from 'node:assert';
import { emptyWeek, withDinner } from '@zestover/core';
import { vi } from 'vitest';
import { READS, RESOURCE_NAMES, type EditName } from '../../app/src/api';
import { createMemoryServer, type MemoryServer } from '../memory-server';
import { recipeWith } from '../server/samples';
import { auditScreen, auditServer } from './audit';
import { backDoorTo, PHOTO } from './kitchen';
import { createLedger, type Act } from './ledger';
import { createNetwork } from './network';
import { createPhone, NOON, TODAY, wait, type Phone } from './phone';
import { SACK_GRAMS, TAPS, type Hand } from './taps';

interface Scene {
  server: MemoryServer;
  userId: string;
  phone: Phone;
  network: ReturnType<typeof createNetwork>;
}

const PORTAL = { status: 200, type: 'text/html', body: '<h1>Free Wi-Fi</h1>' };

function restart({ phone, network }: Scene) {
  network.dropAll();
  return phone.restart();
}

export const EVENTS = {
  goodSignal: ({ phone, network }) => phone.catchUp().then(network.finishAll),
  anyReply: ({ network }, roll) => network.finish(roll),
  anyLateReply: ({ network }, roll) => network.reachServer(roll),
  anyFailure: ({ network }, roll) => network.finish(roll, roll % 3 ? 'internal' : PORTAL),
  editAnswered: ({ network }) => network.finish(network.editInFlight()),
  editAnsweredLate: ({ network }) => network.reachServer(network.editInFlight()),
  editDropped: ({ network }) => network.finish(network.editInFlight(), 'unreachable'),
  editArrivesLate: ({ network }, roll) => network.arriveLate(roll),
  editFails: ({ network }) => network.finish(network.editInFlight(), 'internal'),
  replyLost: ({ network }) => network.finish(network.editInFlight(), 'lost-reply'),
  readsAnsweredLate: ({ phone, network }) => phone.catchUp().then(network.readsReachServer),
  async readsOvertakeEdit({ phone, network }) {
    await phone.catchUp();
    await network.reachServer(network.editInFlight());
    await network.finishReads();
  },
  async readsPassFailingEdit({ phone, network }) {
    await phone.catchUp();
    await network.finish(network.editInFlight(), 'internal');
    await wait();
    await network.finishAll();
  },
  timePasses: (_, roll) => wait(roll % 2 ? 3000 : 45_000),
  appReturns: ({ phone }) => phone.catchUp(),
  restart,
  async powerLostWhileSaving(scene, roll) {
    scene.phone.losePowerAfter(roll % 6);
    await scene.network.finish(scene.network.editInFlight());
    await wait();
    await restart(scene);
  },
  sessionsEnd: ({ server, userId }) => server.endSessions(userId),
  serverForgetsReplies: ({ server, userId }) => server.householdOf(userId).replies.clear(),
} satisfies Record<string, (scene: Scene, roll: number) => unknown>;

export interface Step {
  by: number;
  what: EditName | keyof typeof EVENTS;
  /** Decides each choice that the step has to make. */
  roll: number;
}

async function furnish() {
  let made = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;
  const newName = () => `Food ${++made}`;
  const [server, ledger] = [createMemoryServer({ newId }), createLedger()];
  const api = backDoorTo(server);
  const home = server.householdOf((await api('getUser', {})).id);

  for (const quantity of [SACK_GRAMS, 150]) {
    const food = { quantity, unit: 'g' } as const;
    ledger.bought(await api('addItem', { body: { ...food, name: newName(), pricePaidEur: 9.99 } }));
    const row = await api('addShoppingItem', {
      body: { ...food, name: newName(), bought: quantity === 150 },
    });
    ledger.listRows.add(row.id);
    await api('scanDish', { photo: PHOTO });
    const recipe = await api('addRecipe', { body: recipeWith([{ ...food, name: 'rice' }]) });
    home.week = withDinner(emptyWeek(newId(), TODAY), TODAY, recipe);
    await api('scanReceipt', { photo: PHOTO });
  }
  return { server, api, home, ledger, newId, newName, receipts: [...home.receipts.values()] };
}

/** Plays a history on two phones of one account, and throws if anything is lost or doubled. Gives the edits made. */
export async function play(steps: Step[]): Promise<{ edits: EditName[]; setAside: number }> {
  vi.clearAllTimers();
  vi.setSystemTime(NOON);
  const { server, api, home, ...kitchen } = await furnish();
  const { ledger, newId } = kitchen;
  const edits: EditName[] = [];
  const scenes = [0, 1].map(() => {
    const network = createNetwork(server);
    const phone = createPhone(server, { adapter: network.adapter, newId });
    return { server, userId: home.user.id, network, phone, undoable: [] };
  });
  const answered = new Set<string>();

  function handOf({ by, roll }: Step): Hand {
    const { phone, undoable } = scenes[by]!;
    function did(subject: string): Act {
      const { id, name } = phone.queue().waiting.at(-1)!;
      edits.push(name);
      ledger.subjects.set(id, subject);
      return { by, editId: id };
    }
    function set(subject: string, field: string, value: unknown) {
      // Only a change that the other phone has yet to get through may still land on top of this one.
      const rivals = ledger.fields
        .get(`${subject}/${field}`)
        ?.filter((act) => act.by !== by && !answered.has(act.editId));
      ledger.fields.set(`${subject}/${field}`, [...(rivals ?? []), { ...did(subject), value }]);
    }
    function choose<Choice>(choices: readonly Choice[] = []) {
      const choice = choices[roll % choices.length];
      roll = Math.floor(roll / Math.max(1, choices.length));
      return choice;
    }
    return { ...kitchen, phone, undoable, did, set, choose };
  }

  async function lookAtPhones() {
    await wait(1);
    for (const [by, { phone, network }] of scenes.entries()) {
      if (phone.status() !== 'signed-in') {
        network.dropAll();
        await phone.signIn();
      }
      auditScreen(phone, by, ledger);
      for (const act of [...ledger.fields.values()].flat()) {
        if (act.by === by && !phone.queue().waiting.some(({ id }) => id === act.editId))
          answered.add(act.editId);
      }
    }
  }

  for (const { phone, network } of scenes) await phone.signIn().then(network.finishAll);
  // Twice to find out that a session has ended and to send what waits, and once more to read the other's edits.
  const calm = [0, 1, 0, 1, 0, 1].map((by): Step => ({ by, what: 'goodSignal', roll: 0 }));
  for (const step of [...steps, ...calm]) {
    if (step.what in TAPS) TAPS[step.what as EditName](handOf(step));
    else await EVENTS[step.what as keyof typeof EVENTS](scenes[step.by]!, step.roll);
    // No request is under way for as long as the server remembers.
    if (step.what === 'serverForgetsReplies') for (const { network } of scenes) network.dropDelayed();
    await lookAtPhones();
  }

  const setAside = scenes.flatMap(({ phone }) => phone.queue().setAside.map(({ id }) => id));
  const onServer = await Promise.all(RESOURCE_NAMES.map((name) => READS[name](api)));
  auditServer(home, ledger, setAside);
  for (const scene of scenes) {
    const { phone } = scene;
    deepStrictEqual(RESOURCE_NAMES.map(phone.view), onServer);
    await restart(scene);
    deepStrictEqual(RESOURCE_NAMES.map(phone.view), onServer);
    deepStrictEqual([phone.queue().waiting, phone.storageFailures], [[], []]);
  }
  return { edits, setAside: setAside.length };
}
