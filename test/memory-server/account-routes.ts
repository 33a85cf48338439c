import { randomInt } from 'node:crypto';
import { changeSettings, fillPath, Refusal, ROUTES, type Session } from '@zestover/core';
import type { Handlers, Visitor } from './call';
import { describeUser, newHousehold, refuseAsMissing, type Household, type Records } from './records';

const PROVIDER = { id: 'local', name: 'Test provider' };

export function startSession({ records, newId, now }: Omit<Visitor, 'token'>, email: string): Session {
  const home = records.households.get(email) ?? newHousehold(newId(), email, now());
  const token = newId();
  records.households.set(email, home);
  records.sessions.set(token, home);
  return { token, user: describeUser(home) };
}

export function endSessions({ sessions }: Records, userId: string): void {
  for (const [token, home] of sessions) if (home.user.id === userId) sessions.delete(token);
}

function useUp(proofs: Map<string, string>, key: string, proof: string): void {
  if (proofs.get(key) !== proof) throw new Refusal('wrong-code', 'This code is wrong or has expired.');
  proofs.delete(key);
}

const exportOf = (home: Household) => ({
  user: describeUser(home),
  fridgeItems: [...home.items.values()],
  recipes: [...home.recipes.values()],
  cookLogs: [...home.meals.values()].map(({ log }) => log),
});

export const accountRoutes = {
  getHealth: () => ({ status: 'ok' }),

  requestCode: ({ records, body }) =>
    void records.codes.set(body.email, String(randomInt(100_000, 1_000_000))),
  verifyCode(call) {
    useUp(call.records.codes, call.body.email, call.body.code);
    return startSession(call, call.body.email);
  },
  signOut: ({ records, token }) => void records.sessions.delete(token),

  listProviders: () => ({ items: [PROVIDER] }),
  /** There is no provider to visit, so the link leads straight back to the app. */
  startSocialSignIn({ records, newId, body }) {
    if (body.provider !== PROVIDER.id) refuseAsMissing('way to sign in');
    const [code, secret] = [newId(), newId()];
    records.socialSecrets.set(code, secret);
    return { url: `zestover://sign-in?code=${code}`, secret };
  },
  finishSocialSignIn(call) {
    useUp(call.records.socialSecrets, call.body.code, call.body.secret);
    return startSession(call, 'social@zestover.test');
  },

  getUser: ({ home }) => describeUser(home),
  changeUser({ home, body }) {
    home.user = changeSettings(home.user, body);
    return describeUser(home);
  },
  deleteUser({ records, home }) {
    records.households.delete(home.user.email);
    for (const [token, owner] of records.sessions) if (owner === home) records.orphanedSessions.add(token);
    return void endSessions(records, home.user.id);
  },

  exportUser: ({ home }) => exportOf(home),
  linkToExport({ records, home, newId, publicUrl }) {
    const code = newId();
    records.exportLinks.set(code, home);
    return { url: publicUrl + fillPath(ROUTES.downloadExport.path, { code }) };
  },
  downloadExport({ records, params }) {
    const home = records.exportLinks.get(params.code) ?? refuseAsMissing('link');
    records.exportLinks.delete(params.code);
    return exportOf(home);
  },
} satisfies Partial<Handlers>;
