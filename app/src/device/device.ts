import type { Billing, Day } from '@zestover/core';
import type { ComponentType } from 'react';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface PendingAlert {
  /** An ISO instant, which also identifies the alert. */
  at: string;
  title: string;
  body: string;
}

export interface Alerts {
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<AlertPermission>;
  pending(): Promise<PendingAlert[]>;
  schedule(alert: PendingAlert): Promise<void>;
  cancel(at: string): Promise<void>;
  /** Also hears the tap that started the app. */
  onTap(listener: () => void): void;
}

export interface Links {
  openInBrowser(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Also hears the link that started the app. */
  onOpen(listener: (url: string) => void): void;
}

export interface CrashReports {
  identify(userId: string | null): void;
  report(error: unknown): void;
}

export interface DatePickerProps {
  label: string;
  day: Day;
  onPick(day: Day): void;
  onClose(): void;
}

/** Everything that an entry point hands to the app. */
export interface Device {
  apiUrl: string;
  tokenStore: TokenStore;
  alerts: Alerts;
  links: Links;
  billing: Billing;
  crashReports: CrashReports;
  DatePicker: ComponentType<DatePickerProps>;
  share(message: string): Promise<void>;
  /** Turns a camera or gallery address into what FormData uploads. */
  photoFile(uri: string): Promise<Blob>;
}
