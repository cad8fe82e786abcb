import { availableParallelism } from 'node:os';
import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

export const secretKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  // 32 random bytes have about 30 distinct values; a placeholder has a few.
  .refine(
    (key) => key.length === 32 && new Set(key).size > 4,
    'must be 32 random bytes in base64 (openssl rand -base64 32)',
  );

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SECRET_KEY: secretKeySchema,
  PREVIOUS_SECRET_KEY: secretKeySchema.optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(12),
  IMAP_THREADS: z.coerce
    .number()
    .int()
    .min(0)
    .max(16)
    .default(Math.min(availableParallelism() - 1, 2)),
  TRUSTED_PROXIES: listSchema,
  MAIL_HOST_ALLOWLIST: listSchema,
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  FLAGS_FILE: z.string().optional(),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  BILLING_WEBHOOK_SECRET: z.string().min(16).optional(),
  PLAN_ALLOWANCE: z.coerce.number().int().min(0).max(1_000_000_000).default(500),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GMAIL_QUOTA_PER_MINUTE: z.coerce.number().int().min(2500).default(6000),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  MICROSOFT_CLIENT_SECRET: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

const PAIRED_VARIABLES: (keyof Settings)[][] = [
  ['AI_BASE_URL', 'AI_MODEL'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['MICROSOFT_CLIENT_ID', 'MICROSOFT_CLIENT_SECRET'],
];

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

/** Throws a SettingsError that names every missing or invalid variable. An empty one is unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  const problems = [
    ...(result.error?.issues ?? []).map((issue) => `${issue.path.join('.')}: ${issue.message}`),
    ...PAIRED_VARIABLES.filter((pair) => pair.filter((name) => name in variables).length === 1).map(
      (pair) => `${pair.join(', ')}: set both or neither`,
    ),
  ];
  if (result.success && problems.length === 0) return result.data;
  throw new SettingsError(['Invalid settings:', ...problems].join('\n  '));
}
