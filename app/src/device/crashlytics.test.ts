/* eslint-disable @typescript-eslint/no-require-imports -- Crashlytics installs its handlers once per load. */
import { beforeEach, expect, jest, test } from '@jest/globals';

const SECRET = 'peanut allergy, Bearer abc123';
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

/** Starts the real Firebase libraries over native halves that only note what they are given. */
function start({ isLinked = true, isConfigured = true, fails = false } = {}) {
  const sent = [];
  const noting = (name) => async (value) => {
    sent.push([name, value]);
    if (fails) throw new Error('Unreachable');
  };
  const app = { appConfig: { name: '[DEFAULT]' }, options: {} };
  const natives = {
    NativeRNFBTurboApp: {
      getConstants: () => ({ NATIVE_FIREBASE_APPS: isConfigured ? [app] : [], FIREBASE_RAW_JSON: '{}' }),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      }),
      ...Object.fromEntries(
        ['setUserId', 'recordErrorPromise', 'logPromise', 'setAttribute'].map((name) => [name, noting(name)]),
      ),
    },
  };
  if (isLinked) Object.assign(require('react-native').NativeModules, natives);
  ErrorUtils.setGlobalHandler((error) => sent.push(['crash', { ...error, text: `${error} ${error.stack}` }]));
  const reports = require('./crashlytics').startCrashlytics();
  return { reports, sent, calls: () => sent.map(([name]) => name) };
}

const leakyError = () =>
  Object.assign(new TypeError(SECRET, { cause: SECRET }), { config: { data: SECRET } });

beforeEach(() => {
  jest.resetModules();
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
});

test('a report holds the user id, the kind of error and where it happened, and nothing else', async () => {
  const { reports, sent } = start();
  reports.identify('user-1');
  reports.report(leakyError());
  await settle();
  expect(sent).toMatchObject([
    ['setUserId', 'user-1'],
    ['recordErrorPromise', { message: 'TypeError' }],
  ]);
  expect(sent[1][1].frames[0].fn).toBe('leakyError');
  expect(JSON.stringify(sent)).not.toMatch(/peanut|abc123/);
});

test.each([
  ['error', leakyError()],
  ['text', SECRET],
  ['message that looks like a stack', new Error(`\n    at peanut (abc123:1:1)`)],
])('an uncaught %s is scrubbed before Crashlytics or the native crash sees it', async (_, thrown) => {
  const { sent, calls } = start();
  await ErrorUtils.getGlobalHandler()(thrown, true);
  expect(calls()).toEqual(['setAttribute', 'recordErrorPromise', 'crash']);
  expect(JSON.stringify(sent)).not.toMatch(/peanut|abc123/);
});

/** Hermes builds its Promise and its tracker from a copy of the `promise` package, apart from Crashlytics' own. */
function hermesRelease() {
  let HermesPromise;
  jest.isolateModules(() => {
    HermesPromise = require('promise/setimmediate');
    const { enable } = require('promise/setimmediate/rejection-tracking');
    globalThis.HermesInternal = { enablePromiseRejectionTracker: enable };
  });
  globalThis.__DEV__ = false;
  return HermesPromise;
}

test.each([
  ['an error', leakyError(), 'TypeError'],
  ['a text', SECRET, 'string'],
  ['a record', { allergies: [SECRET] }, 'object'],
])(
  'an unhandled rejection with %s is reported once, scrubbed, and is no crash',
  async (_, reason, message) => {
    const HermesPromise = hermesRelease();
    const { sent } = start();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    HermesPromise.reject(reason);
    HermesPromise.reject(reason).catch(() => undefined);
    jest.runAllTimers();
    jest.useRealTimers();
    await settle();
    expect(sent).toMatchObject([['recordErrorPromise', { message }]]);
    expect(JSON.stringify(sent)).not.toMatch(/peanut|abc123/);
  },
);

test.each([{ isLinked: false }, { isConfigured: false }, { fails: true }])(
  'with %o the app carries on',
  async (fault) => {
    const { reports, sent, calls } = start(fault);
    reports.identify('user-1');
    reports.report(leakyError());
    await settle();
    expect(calls()).not.toContain('crash');

    await ErrorUtils.getGlobalHandler()(leakyError(), true);
    expect(calls().at(-1)).toBe('crash');
    expect(JSON.stringify(sent)).not.toMatch(/peanut|abc123/);
  },
);
