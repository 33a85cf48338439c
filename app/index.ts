import { NO_BILLING } from '@zestover/core';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/App';
import { startCrashlytics } from './src/device/crashlytics';
import { phone } from './src/device/phone';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error("Set API_URL to the server's address when building the app.");

registerRootComponent(createApp({ ...phone, apiUrl, billing: NO_BILLING, crashReports: startCrashlytics() }));
