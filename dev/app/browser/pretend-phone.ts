import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  AlertPermission,
  Alerts,
  Links,
  PendingAlert,
  TokenStore,
} from '../../../app/src/device/device';

interface PretendPhone {
  token: string | null;
  alertPermission: AlertPermission;
  pendingAlerts: PendingAlert[];
  lastShared?: string;
}

/** What a phone's own system would hold, kept in localStorage. */
export const usePretendPhone = create(
  persist((): PretendPhone => ({ token: null, alertPermission: 'undetermined', pendingAlerts: [] }), {
    name: 'preview/phone',
  }),
);
const { getState, setState } = usePretendPhone;

/** What the panel says about something that a phone would have shown by itself. */
export const useNotice = create<{ notice?: string }>(() => ({}));

export const tokenStore: TokenStore = {
  read: async () => getState().token,
  write: async (token) => void setState({ token }),
  clear: async () => void setState({ token: null }),
};

const TAPPED_ALERT_PATH = '/tapped-alert';
const startedAt = new URL(location.href);
// A reload is a fresh start, which no link or alert caused.
history.replaceState(null, '', '/');

/** Starts the app cold, as a tap on an alert does. */
export const tapAlert = () => location.assign(TAPPED_ALERT_PATH);

const pendingExcept = (at: string) => getState().pendingAlerts.filter((alert) => alert.at !== at);

export const alerts: Alerts = {
  permission: async () => getState().alertPermission,
  async askPermission() {
    setState({ alertPermission: 'granted' });
    return 'granted';
  },
  pending: async () => getState().pendingAlerts,
  async schedule(alert) {
    setState({ pendingAlerts: [...pendingExcept(alert.at), alert].sort((a, b) => a.at.localeCompare(b.at)) });
  },
  cancel: async (at) => void setState({ pendingAlerts: pendingExcept(at) }),
  onTap(listener) {
    if (startedAt.pathname === TAPPED_ALERT_PATH) listener();
  },
};

export const links: Links = {
  openInBrowser: async (url) => location.assign(url),
  async openSettings() {
    useNotice.setState({
      notice:
        "A phone opens its settings here. The camera is in this browser's site settings, and alerts are in the stand-ins panel.",
    });
  },
  onOpen: (listener) => listener(startedAt.href),
};

export async function share(message: string) {
  setState({ lastShared: message });
  useNotice.setState({ notice: `Shared: ${message}` });
}
