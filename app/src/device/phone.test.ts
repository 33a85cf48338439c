import { expect, jest, test } from '@jest/globals';
import { requireNativeModule } from 'expo';
import { Platform, Share } from 'react-native';
import { phone } from './phone';

const native = (module, method) => jest.spyOn(requireNativeModule(module), method);

test('the cook is asked about alerts once, whatever the system calls "not asked yet"', async () => {
  const isAndroid = Platform.OS === 'android';
  const refused = { status: 'denied', canAskAgain: isAndroid };
  const permission = native('ExpoNotificationPermissionsModule', 'getPermissionsAsync');
  permission.mockResolvedValue(isAndroid ? refused : { status: 'undetermined', canAskAgain: true });
  native('ExpoNotificationPermissionsModule', 'requestPermissionsAsync').mockResolvedValue(refused);

  expect(await phone.alerts.permission()).toBe('undetermined');
  expect(await phone.alerts.askPermission()).toBe('denied');
  permission.mockResolvedValue(refused);
  expect(await phone.alerts.permission()).toBe('denied');
});

test('an alert is set for its instant, and reads back as it was set', async () => {
  const alert = { at: '2027-04-07T07:00:00.000Z', title: 'Finish today', body: 'Today: Salmon.' };
  const schedule = native('ExpoNotificationScheduler', 'scheduleNotificationAsync');
  await phone.alerts.schedule(alert);
  const [identifier, content, trigger] = schedule.mock.calls[0];
  expect(trigger).toEqual({ type: 'date', timestamp: Date.parse(alert.at), channelId: 'expiry' });

  const scheduled = native('ExpoNotificationScheduler', 'getAllScheduledNotificationsAsync');
  scheduled.mockResolvedValue([{ identifier, content, trigger }]);
  expect(await phone.alerts.pending()).toEqual([alert]);
});

test('the token is kept in the keychain under a key that it accepts', async () => {
  const keychain = new Map();
  native('ExpoSecureStore', 'setValueWithKeyAsync').mockImplementation((value, key) =>
    keychain.set(key, value),
  );
  native('ExpoSecureStore', 'getValueWithKeyAsync').mockImplementation((key) => keychain.get(key) ?? null);
  native('ExpoSecureStore', 'deleteValueWithKeyAsync').mockImplementation((key) => keychain.delete(key));
  await phone.tokenStore.write('abc123');
  expect(await phone.tokenStore.read()).toBe('abc123');
  await phone.tokenStore.clear();
  expect(await phone.tokenStore.read()).toBeNull();
});

test('a shared link travels in the message, which both platforms pass on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await phone.share('Leek soup https://zestover.test/r/abc');
  expect(share).toHaveBeenCalledWith({ message: 'Leek soup https://zestover.test/r/abc' });
});
