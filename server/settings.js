import { resolve } from 'node:path';
import * as z from 'zod';

const expecting = what => ({
  error: issue => (issue.input === undefined ? `is missing: ${what}` : `must be ${what}`),
});

const secret = z
  .string(expecting('64 hex digits, as from `openssl rand -hex 32`'))
  .regex(/^[0-9a-f]{64}$/i);
const address = (protocol, example) =>
  z.url({ protocol, ...expecting(`an address like ${example}`) });

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(expecting('an address like postgres://user@host/alento'))
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number(expecting('a port number')).int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://alento.example').transform(url => new URL(url).origin),
  TOKEN_SECRET: secret,
  DATA_KEY: secret,
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example'),
  MAIL_FROM: z.string(expecting('a sender like Alento <hello@alento.example>')).regex(/\S+@\S+/),
  TURN_URL: z
    .string(expecting('addresses like turn:relay.example:3478, separated by commas'))
    .regex(/^turns?:[^\s,]+(\s*,\s*turns?:[^\s,]+)*$/),
  TURN_SECRET: z.string(expecting("coturn's static-auth-secret")),
  MEDIA_DIR: z.string().default('media'),
  CURRENCY: z
    .string(expecting('a currency code like USD'))
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .default('USD'),
  TRUST_PROXY: z.coerce
    .number(expecting('the number of proxies in front of the server'))
    .int()
    .min(0)
    .default(0),
  APPLE_TEAM_ID: z
    .string(expecting('the ten characters of an Apple team id'))
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_FINGERPRINT: z
    .string(expecting('a SHA-256 fingerprint like AB:CD:…'))
    .toUpperCase()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)
    .optional(),
});

class SettingsError extends Error {}

/** Throws a SettingsError that names every missing or malformed setting. */
export const readSettings = environment => {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new SettingsError(
      error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('\n'),
    );
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    tokenSecret: data.TOKEN_SECRET,
    dataKey: data.DATA_KEY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    relay: { urls: data.TURN_URL.split(/\s*,\s*/), secret: data.TURN_SECRET },
    mediaDir: resolve(data.MEDIA_DIR),
    currency: data.CURRENCY,
    trustProxy: data.TRUST_PROXY,
    appleTeamId: data.APPLE_TEAM_ID,
    androidFingerprint: data.ANDROID_FINGERPRINT,
  };
};

/** For entries: prints what is wrong and exits. */
export const settingsOrExit = environment => {
  try {
    return readSettings(environment);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(`Alento cannot start until these settings are right:\n${error.message}`);
    return process.exit(1);
  }
};
