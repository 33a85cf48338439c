import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';
import type { Device, Links, TokenStore } from './device';
import { phoneAlerts } from './phone-alerts';
import { PhoneDatePicker } from './PhoneDatePicker';

const TOKEN_KEY = 'zestover.token';
/** iOS may start the app while the phone is locked, and a backup must not carry the token to another. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

const links: Links = {
  async openInBrowser(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  onOpen(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    Linking.addEventListener('url', ({ url }) => listener(url));
  },
};

export const phone: Omit<Device, 'apiUrl' | 'billing' | 'crashReports'> = {
  tokenStore,
  links,
  alerts: phoneAlerts,
  DatePicker: PhoneDatePicker,
  async share(message) {
    // Android drops `url`, so a link travels inside the message.
    await Share.share({ message });
  },
  // React Native's FormData takes this shape in place of a Blob. The server judges the format by content.
  photoFile: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
