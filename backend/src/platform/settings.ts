import { hostname } from 'node:os';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { parseOrRefuse } from './refusal';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** Catches what people type in place of a secret: few letters, a repeat or a placeholder. */
const looksRandom = (secret: string) =>
  new Set(secret).size >= 8 && !/^(.+)\1+$|change.?me|replace.?me/i.test(secret);

function areNetworks(entries: string[]) {
  try {
    return !!proxyAddress.compile(entries);
  } catch {
    return false;
  }
}

const port = z.coerce.number().int().min(0).max(65535);

const neededForS3 = z.string({ error: 'Must be set along with the other S3 settings' });

/** With these, media goes to a bucket in place of MEDIA_DIR. */
const S3Settings = z.object({
  S3_BUCKET: neededForS3,
  S3_ACCESS_KEY_ID: neededForS3,
  S3_SECRET_ACCESS_KEY: neededForS3,
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
});
export type S3Settings = z.infer<typeof S3Settings>;

/** What the operator's commands need as well as the server. */
const StorageSettings = z.object({
  DATABASE_URL: z
    .string({ error: "Set it to PostgreSQL's address, such as postgres://user@host/afterglow" })
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
  MEDIA_DIR: z.string().default('media'),
  ...S3Settings.partial().shape,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type StorageSettings = z.infer<typeof StorageSettings>;

const Settings = StorageSettings.extend({
  PORT: port.default(4000),
  HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  TOKEN_SECRET: z
    .string({ error: 'Set it to a random secret, such as the output of: openssl rand -base64 32' })
    .min(32, { error: 'Must be at least 32 characters long', abort: true })
    .refine(looksRandom, 'Is too easy to guess. Use the output of: openssl rand -base64 32'),
  TRUSTED_PROXIES: list.refine(
    areNetworks,
    'Must list IP addresses or prefixes, such as 10.0.0.0/24',
  ),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(30_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'Must hold an email address')
    .default(`Afterglow <no-reply@${hostname()}>`),
});
export type Settings = z.infer<typeof Settings>;

type Environment = Record<string, string | undefined>;

function read<Parsed>(schema: z.ZodType<Parsed>, environment: object) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  return parseOrRefuse(schema, Object.fromEntries(given));
}

export const readStorageSettings = (environment: Environment) => read(StorageSettings, environment);

/** Null when media is kept in a folder. */
export const readS3Settings = (settings: StorageSettings) =>
  settings.S3_BUCKET || settings.S3_ENDPOINT ? read(S3Settings, settings) : null;

export const readSettings = (environment: Environment) => read(Settings, environment);
