import { expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

test('the app is online exactly when our own server answers', async () => {
  jest.useFakeTimers();
  // Android adds its own verdict, which is "no" on a network that keeps Google out.
  const wifi = {
    type: 'wifi',
    isConnected: true,
    ...(Platform.OS === 'android' && { isInternetReachable: false }),
  };
  Object.assign(NativeModules.RNCNetInfo, {
    getCurrentState: async () => wifi,
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  });
  let page = '<h1>Accept our terms</h1>';
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => JSON.parse(page) }));
  async function isOnlineAfter(network) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
    await jest.advanceTimersByTimeAsync(0);
    return onlineManager.isOnline();
  }

  jest.requireActual('./connection').watchConnection('https://zestover.test');
  expect(await isOnlineAfter(wifi)).toBe(false);
  page = '{"status":"ok"}';
  expect(await isOnlineAfter(wifi)).toBe(true);
  expect(await isOnlineAfter({ ...wifi, details: { strength: 40 } })).toBe(true);
  expect(await isOnlineAfter({ type: 'none', isConnected: false })).toBe(false);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set(['https://zestover.test/health']));
});
