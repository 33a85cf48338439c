import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/App';
import { closedShop } from './src/device/closed-shop';
import { startCrashlytics } from './src/device/crashlytics';
import { phone } from './src/device/phone';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error("Set API_URL to the server's address when building the app.");

registerRootComponent(createApp({ ...phone, apiUrl, billing: closedShop, crashReports: startCrashlytics() }));
