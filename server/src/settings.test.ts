import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/zestover',
  PUBLIC_URL: 'https://zestover.example.test/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Zestover <hello@example.test>',
};

test('four settings are enough, and an empty one counts as unset', () => {
  expect(readSettings({ ...REQUIRED, AI_BASE_URL: '', PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://zestover.example.test',
    PORT: 4000,
    TRUST_PROXY: 0,
    RECEIPT_READER: 'ocr',
    providers: [],
  });
});

test('everything that is missing is named at once', () => {
  expect(() => readSettings({})).toThrow(
    /^Set DATABASE_URL to .*; PUBLIC_URL to .*; SMTP_URL to .*; MAIL_FROM to /,
  );
});

test.each([
  [{ PUBLIC_URL: 'zestover.example.test' }, 'Set PUBLIC_URL to an address such as'],
  [{ MAIL_FROM: 'Zestover' }, 'Set MAIL_FROM to a sender such as'],
  [{ PORT: '70000' }, 'Set PORT to a port number.'],
  [{ TRUST_PROXY: 'true' }, 'Set TRUST_PROXY to the number of proxies'],
  [{ AI_TEXT_MODEL: 'qwen' }, 'Set AI_BASE_URL'],
  [{ AI_BASE_URL: 'http://localhost:8080/v1' }, 'Set AI_TEXT_MODEL, AI_VISION_MODEL or both'],
  [{ RECEIPT_READER: 'model' }, 'Set AI_VISION_MODEL'],
  [{ ANDROID_PACKAGE: 'app.zestover' }, 'ANDROID_CERT_SHA256'],
  [{ OIDC_GOOGLE_CLIENT_ID: 'id' }, 'Set OIDC_GOOGLE_ISSUER'],
  [{ OIDC_WORK_CLIENT_ID: 'id', OIDC_WORK_ISSUER: 'http://id.example.test' }, 'to an https address'],
])('%o stops the start with what to do', (settings, sentence) => {
  expect(() => readSettings({ ...REQUIRED, ...settings })).toThrow(sentence);
});
