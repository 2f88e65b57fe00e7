import * as z from 'zod';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;

type Environment = Record<string, string | undefined>;

export interface CoachConfig {
  baseUrl: string;
  model: string;
  apiKey: string;
}

interface ServerConfig {
  databaseUrl: string;
  googleClientIds: string[];
  host: string;
  port: number;
  trustedProxies: string[];
  /** Null when no model provider is configured. */
  coach: CoachConfig | null;
}

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be set to a postgres:// URL',
});

export const listenVariables = {
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(`must be an integer from 0 to ${MAX_PORT}`)
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(DEFAULT_PORT),
};

const CLIENT_IDS_MESSAGE = 'must be set to a comma-separated list of Google OAuth client ids';
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const serverVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  GOOGLE_CLIENT_IDS: z
    .string(CLIENT_IDS_MESSAGE)
    .transform(splitList)
    .pipe(z.array(z.string()).min(1, CLIENT_IDS_MESSAGE)),
  ...listenVariables,
  TRUST_PROXY: z.string().transform(splitList).pipe(z.array(proxyAddressSchema)).default([]),
});

const COACH_MESSAGE = 'must be set when another COACH_ variable is';
const coachVariablesSchema = z.object({
  COACH_BASE_URL: z
    .string(COACH_MESSAGE)
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' })),
  COACH_MODEL: z.string(COACH_MESSAGE),
  COACH_API_KEY: z.string(COACH_MESSAGE),
});

/** Treats an empty variable as unset. The error names each invalid variable but not its value. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error([...new Set(messages)].join('\n'));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    googleClientIds: variables.GOOGLE_CLIENT_IDS,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
    coach: parseCoachConfig(environment),
  };
}

/** Returns null when none of the COACH_ variables is set. */
export function parseCoachConfig(environment: Environment): CoachConfig | null {
  if (Object.keys(coachVariablesSchema.shape).every((name) => !environment[name])) return null;
  const variables = parseEnvironment(coachVariablesSchema, environment);
  return {
    baseUrl: variables.COACH_BASE_URL,
    model: variables.COACH_MODEL,
    apiKey: variables.COACH_API_KEY,
  };
}
