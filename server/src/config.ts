import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().positive();
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  DRAFT_FEED_URL: baseUrlSchema,
  CLASSIC_FEED_URL: baseUrlSchema,
  FEED_REQUESTS_PER_SECOND: countSchema.default(25),
  TEAM_INDEX_REQUESTS_PER_SECOND: z.coerce.number().min(0).default(2),
  LIVE_POLL_INTERVAL_MS: countSchema.default(10_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  AUTH_SECRET: z.string().min(32),
  PUSH_GATEWAY_URL: baseUrlSchema.optional(),
  IOS_BUNDLE_ID: z.string().default('app.draftside'),
  RATE_LIMIT_PER_MINUTE: countSchema.default(600),
  TRUST_PROXY: z
    .union(
      [z.literal('false').transform(() => 0), z.coerce.number().int().min(0)],
      'Expected the number of reverse proxies, or false',
    )
    .default(0),
  MAX_SOCKET_COUNT: countSchema.default(20_000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.output<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
