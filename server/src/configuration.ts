import path from 'node:path';

import { z } from 'zod';

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));

const lowerCaseListSchema = commaSeparatedListSchema.transform((items) => items.map((item) => item.toLowerCase()));

const portSchema = z.coerce.number('must be a number').int().min(0).max(65_535);

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be a URL that starts with https:// or http://' });

/** When the first variable of a pair is set, the second is required. */
const DEPENDENT_VARIABLES = [
  ['LANGUAGE_MODEL_URL', 'LANGUAGE_MODEL_NAME'],
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['S3_SECRET_ACCESS_KEY', 'S3_ACCESS_KEY_ID'],
] as const;

const configurationSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be a URL that starts with smtp:// or smtps://' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits; generate it with `openssl rand -hex 32`'),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    SHUTDOWN_TIMEOUT_SECONDS: z.coerce.number('must be a number').positive().max(3600).default(25),
    STORAGE_DIRECTORY: z
      .string()
      .default('storage')
      .transform((directory) => path.resolve(directory)),
    TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    WORKSPACE_CREATOR_EMAILS: lowerCaseListSchema,
    OUTBOUND_ALLOWED_HOSTS: lowerCaseListSchema,
    SIGN_ON_REDIRECT_URLS: commaSeparatedListSchema,
    REDIS_URL: z
      .url({ protocol: /^rediss?$/, error: 'must be a URL that starts with redis:// or rediss://' })
      .optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    TIMESTAMP_AUTHORITY_URL: httpUrlSchema.optional(),
    LANGUAGE_MODEL_URL: httpUrlSchema.optional(),
    LANGUAGE_MODEL_NAME: z.string().optional(),
    LANGUAGE_MODEL_API_KEY: z.string().optional(),
  })
  .superRefine((variables, context) => {
    for (const [name, requiredName] of DEPENDENT_VARIABLES) {
      if (variables[name] && !variables[requiredName]) context.addIssue({ code: 'custom', path: [requiredName] });
    }
  });

export type Configuration = z.infer<typeof configurationSchema>;

export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

/** Validates environment variables. An empty value counts as unset. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configurationSchema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : 'is required'}`;
  });
  throw new ConfigurationError(['Invalid configuration:', ...new Set(lines)].join('\n'));
}
