/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules fail as they load on the other. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../../app/src/App';
import { localBilling } from './local-billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

const parts =
  Platform.OS === 'web'
    ? (require('./browser') as typeof import('./browser')).startBrowserPreview(apiUrl)
    : {
        ...(require('../../app/src/device/phone') as typeof import('../../app/src/device/phone')).phone,
        apiUrl,
      };

const crashReports = { identify: () => undefined, report: console.error };

registerRootComponent(createApp({ ...parts, billing: localBilling(parts), crashReports }));
