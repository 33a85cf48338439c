import * as z from 'zod';
import { StartFailure } from './start-failure';

export type Environment = Record<string, string | undefined>;

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `an address such as ${example}` });
const webAddress = (example: string) =>
  address(/^https?$/, example).overwrite((url) => url.replace(/\/+$/, ''));
const wholeNumber = (most: number, meaning: string) => z.coerce.number(meaning).int().min(0).max(most);

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/zestover'),
  PUBLIC_URL: webAddress('https://zestover.example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('a sender such as "Zestover <hello@example.com>"').includes('@'),
  HOST: z.string().optional(),
  PORT: wholeNumber(65_535, 'a port number').default(4000),
  TRUST_PROXY: wholeNumber(10, 'the number of proxies in front of the server').default(0),
  AI_BASE_URL: webAddress('http://localhost:8080/v1').optional(),
  AI_API_KEY: z.string().optional(),
  AI_TEXT_MODEL: z.string().optional(),
  AI_VISION_MODEL: z.string().optional(),
  IMAGE_BASE_URL: webAddress('http://localhost:8080/v1').optional(),
  IMAGE_API_KEY: z.string().optional(),
  IMAGE_MODEL: z.string().optional(),
  RECEIPT_READER: z.enum(['ocr', 'model'], '"ocr" or "model"').default('ocr'),
  IOS_APP_ID: z
    .string('a team id and a bundle id, such as ABCDE12345.com.example.zestover')
    .regex(/^\w{10}\.[\w.-]+$/)
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string('SHA-256 fingerprints such as AB:CD:…, with commas between them')
    .toUpperCase()
    .regex(/^(([\dA-F]{2}:){31}[\dA-F]{2}(, *|$))+$/)
    .optional(),
});

const providerSchema = z.object({
  ISSUER: address(/^https?$/, 'https://accounts.google.com'),
  CLIENT_ID: z.string('the client id that the provider gave you'),
  NAME: z.string().optional(),
  CLIENT_SECRET: z.string().optional(),
  TEAM_ID: z.string().optional(),
  KEY_ID: z.string().optional(),
  PRIVATE_KEY: z.string().optional(),
});

export type ProviderSettings = z.infer<typeof providerSchema> & { id: string };
export type Settings = z.infer<typeof settingsSchema> & { providers: ProviderSettings[] };

function read<Schema extends z.ZodObject>(schema: Schema, environment: Environment, prefix = '') {
  const values = Object.keys(schema.shape).map((name) => [
    name,
    environment[prefix + name]?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const wanted = result.error.issues.map(({ path, message }) => `${prefix}${String(path[0])} to ${message}`);
  throw new StartFailure(`Set ${[...new Set(wanted)].join('; ')}.`);
}

/** Half of a pair would otherwise leave a feature off without a word. */
function requireIf(condition: unknown, value: unknown, sentence: string): void {
  if (condition && !value) throw new StartFailure(sentence);
}

function readProvider(environment: Environment, id: string): ProviderSettings {
  const prefix = `OIDC_${id}_`;
  const provider = read(providerSchema, environment, prefix);
  const { protocol, hostname } = new URL(provider.ISSUER);
  const isLoopback = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  requireIf(!isLoopback, protocol === 'https:', `Set ${prefix}ISSUER to an https address.`);
  requireIf(
    provider.PRIVATE_KEY ?? provider.TEAM_ID ?? provider.KEY_ID,
    provider.PRIVATE_KEY && provider.TEAM_ID && provider.KEY_ID,
    `Set all of ${prefix}TEAM_ID, ${prefix}KEY_ID and ${prefix}PRIVATE_KEY, or none.`,
  );
  return { ...provider, id: id.toLowerCase() };
}

export function readSettings(environment: Environment): Settings {
  const settings = read(settingsSchema, environment);
  const { AI_BASE_URL, AI_VISION_MODEL, IMAGE_BASE_URL, IMAGE_MODEL } = settings;
  const model = settings.AI_TEXT_MODEL ?? AI_VISION_MODEL;
  requireIf(model, AI_BASE_URL, "Set AI_BASE_URL to your model server's address.");
  requireIf(
    AI_BASE_URL,
    model,
    'Set AI_TEXT_MODEL, AI_VISION_MODEL or both to models that AI_BASE_URL serves.',
  );
  requireIf(
    settings.RECEIPT_READER === 'model',
    AI_VISION_MODEL,
    'Set AI_VISION_MODEL, or unset RECEIPT_READER.',
  );
  requireIf(IMAGE_MODEL, IMAGE_BASE_URL, "Set IMAGE_BASE_URL to your image server's address.");
  requireIf(IMAGE_BASE_URL, IMAGE_MODEL, 'Set IMAGE_MODEL to a model that IMAGE_BASE_URL serves.');
  requireIf(
    settings.ANDROID_PACKAGE ?? settings.ANDROID_CERT_SHA256,
    settings.ANDROID_PACKAGE && settings.ANDROID_CERT_SHA256,
    'Set both ANDROID_PACKAGE and ANDROID_CERT_SHA256, or neither.',
  );

  const providerIds = Object.keys(environment).flatMap(
    (name) => (environment[name] && /^OIDC_([A-Z\d]+)_(ISSUER|CLIENT_ID)$/.exec(name)?.[1]) || [],
  );
  return {
    ...settings,
    providers: [...new Set(providerIds)].sort().map((id) => readProvider(environment, id)),
  };
}
