import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alertWords } from '../i18n/fridge';
import { STORAGE_PREFIX } from '../store/stored-rows';
import type { Alerts } from './device';

const CHANNEL = 'expiry';
const ASKED_KEY = `${STORAGE_PREFIX}asked-for-alerts`;

/** Android shows no permission prompt, and no alert, until a channel exists. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: alertWords.channel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const phoneAlerts: Alerts = {
  async permission() {
    await openChannel();
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later answer "denied" before the cook has ever been asked.
    const isUnasked = status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY));
    return isUnasked ? 'undetermined' : status;
  },

  async askPermission() {
    await openChannel();
    await AsyncStorage.setItem(ASKED_KEY, 'true');
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      at: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  async schedule({ at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: at,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (at) => Notifications.cancelScheduledNotificationAsync(at),

  onTap(listener) {
    // Without a handler, an alert that falls due while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const answer = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) answer();
    Notifications.addNotificationResponseReceivedListener(answer);
  },
};
