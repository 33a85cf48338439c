import { createRoot } from 'react-dom/client';
import type { Device } from '../../../app/src/device/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { alerts, links, share, tokenStore } from './pretend-phone';
import './preview.css';
import { StandInPanel } from './StandInPanel';

/** Tests and screenshots set `preview/api-url` and `preview/panel` in localStorage. */
export function startBrowserPreview(builtApiUrl: string): Omit<Device, 'billing' | 'crashReports'> {
  const apiUrl = localStorage.getItem('preview/api-url') ?? builtApiUrl;
  if (localStorage.getItem('preview/panel') !== 'hidden') {
    createRoot(document.body.appendChild(document.createElement('aside'))).render(
      <StandInPanel apiUrl={apiUrl} />,
    );
  }
  return {
    apiUrl,
    tokenStore,
    alerts,
    links,
    share,
    DatePicker: BrowserDatePicker,
    photoFile: async (uri) => (await fetch(uri)).blob(),
  };
}
