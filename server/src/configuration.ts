import { z } from 'zod';

import { formatPublicContact } from './http/contactFields.js';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

export const databaseConfigurationSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverConfigurationSchema = databaseConfigurationSchema
  .extend({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema,
    SECRET_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits (openssl rand -hex 32)'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    ASSOCIATION_NAME: z.string(),
    SUPPORT_CONTACT: z.string().overwrite(formatPublicContact),
    // No default is safe: with too few proxies all users share one rate limit, with too many a client evades it.
    TRUSTED_PROXY_COUNT: z.string().regex(/^\d+$/, 'must be a whole number').transform(Number),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_DAILY_LIMIT: z.coerce.number().int().min(1).max(1_000_000).default(2000),
    PUSH_GATEWAY_URL: httpUrlSchema.optional(),
    PAYMENT_GATEWAY_URL: httpUrlSchema.optional(),
    GATEWAY_SECRET: z
      .string()
      .regex(
        /^(whsec_)?[A-Za-z0-9+/]{32,}={0,2}$/,
        'must be at least 24 bytes in base64 (openssl rand -base64 32)',
      )
      .optional(),
  })
  .refine(
    ({ GATEWAY_SECRET, SMS_GATEWAY_URL, PUSH_GATEWAY_URL, PAYMENT_GATEWAY_URL }) =>
      GATEWAY_SECRET || !(SMS_GATEWAY_URL || PUSH_GATEWAY_URL || PAYMENT_GATEWAY_URL),
    { path: ['GATEWAY_SECRET'], error: 'is required when a gateway URL is set' },
  );

/** Parses the environment, in which an empty variable counts as unset. Exits when a variable is invalid. */
export function readConfigurationOrExit<Configuration>(schema: z.ZodType<Configuration>): Configuration {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    console.error(`Invalid configuration: ${issue.path.join('.')}: ${issue.message}`);
  }
  process.exit(1);
}
