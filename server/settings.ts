import path from 'node:path';
import dotenv from 'dotenv';
import {z} from 'zod';
import {StartupError} from './startup';

const settingsSchema = z.object({
  DATABASE_URL: z.string({
    error: 'set it to an address such as postgres://user@localhost/linefolio',
  }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('localhost'),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform(url => url.replace(/\/+$/, ''))
    .optional(),
  MEDIA_DIR: z
    .string()
    .default('media')
    .transform(folder => path.resolve(folder)),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().default('loopback'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, then `.env`, then the given defaults. A blank value is no value. */
export function readSettings(defaults: Record<string, string> = {}): Settings {
  dotenv.config({quiet: true});
  const given = Object.entries(process.env).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse({
    ...defaults,
    ...Object.fromEntries(given),
  });
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(faults.join('; '));
  }
  return parsed.data;
}
