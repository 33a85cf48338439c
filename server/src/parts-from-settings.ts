import { SERVER_DEADLINE_MS } from '@zestover/core';
import {
  createImageServerIllustrator,
  createModelPhotoReader,
  createModelReceiptReader,
  createModelRecipeWriter,
  type ModelServer,
} from './ai';
import { cookbookWriter } from './cookbook';
import { createOidcProvider } from './identity/oidc-provider';
import { illustrate } from './images/illustration';
import { createSmtpMailer } from './mail/smtp-mailer';
import type { ServerParts } from './parts/server-parts';
import { createOcrReceiptReader } from './receipts';
import type { Settings } from './settings';

function modelServer(baseUrl?: string, apiKey?: string, model?: string): ModelServer | undefined {
  return baseUrl && model ? { baseUrl, apiKey, model } : undefined;
}

export function partsFromSettings(settings: Settings): Omit<ServerParts, 'database' | 'log' | 'billingFor'> {
  const text = modelServer(settings.AI_BASE_URL, settings.AI_API_KEY, settings.AI_TEXT_MODEL);
  const vision = modelServer(settings.AI_BASE_URL, settings.AI_API_KEY, settings.AI_VISION_MODEL);
  const images = modelServer(settings.IMAGE_BASE_URL, settings.IMAGE_API_KEY, settings.IMAGE_MODEL);
  const packageName = settings.ANDROID_PACKAGE;
  const fingerprints = settings.ANDROID_CERT_SHA256?.match(/[^, ]+/g);
  return {
    now: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    recipeWriter: text ? createModelRecipeWriter(text) : cookbookWriter,
    illustrate: images ? createImageServerIllustrator(images) : illustrate,
    receiptReader:
      vision && settings.RECEIPT_READER === 'model'
        ? createModelReceiptReader(vision)
        : createOcrReceiptReader(),
    photoReader: vision && createModelPhotoReader(vision),
    identityProviders: settings.providers.map(createOidcProvider),
    deadlineMs: SERVER_DEADLINE_MS,
    publicUrl: settings.PUBLIC_URL,
    appUrl: 'zestover://',
    appIds: {
      ios: settings.IOS_APP_ID,
      android: packageName && fingerprints ? { packageName, fingerprints } : undefined,
    },
    trustedProxies: settings.TRUST_PROXY,
  };
}
