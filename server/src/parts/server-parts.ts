import type { Billing } from '@zestover/core';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { IdentityProvider } from './identity-provider';
import type { Mailer } from './mailer';
import type { FoodPhotoReader, ReceiptReader } from './photo-readers';
import type { RecipeIllustrator } from './recipe-illustrator';
import type { RecipeWriter } from './recipe-writer';

/** What lets a phone open this server's https links in the app. */
interface AppIds {
  ios?: string;
  android?: { packageName: string; fingerprints: string[] };
}

/** Everything that an entry point hands to the server. */
export interface ServerParts {
  database: DataSource;
  log: Logger;
  now(): Date;
  mailer: Mailer;
  billingFor(userId: string): Billing;
  recipeWriter: RecipeWriter;
  illustrate: RecipeIllustrator;
  receiptReader: ReceiptReader;
  /** Missing when no vision model is set. */
  photoReader?: FoodPhotoReader;
  identityProviders: readonly IdentityProvider[];
  /** How long a request may wait on a model. */
  deadlineMs: number;
  /** Without a slash at the end. */
  publicUrl: string;
  /** What app paths such as `r/CODE` are added to. */
  appUrl: string;
  appIds: AppIds;
  /** How many proxies stand between a phone and this server. */
  trustedProxies: number;
}
