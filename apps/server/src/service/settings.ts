import { isIP, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { originatorVariables, type Originator } from '../banking/originator';
import type { Mode } from '../context';
import { StartRefusal } from '../refusal';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  /** Unset, it is made from the host and the port. */
  publicUrl?: string;
  trustProxy?: string;
  dataDir: string;
  databaseUrl?: string;
  secretKey?: string;
  operatorToken?: string;
  redirectUris: string[];
  supportContact: string;
  logLevel: string;
  /** Unset, no bank file can be made. */
  originator?: Originator;
}

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const secret = z.string().min(32, 'must be 32 characters or more');
const PORT_ERROR = 'must be a number from 0 to 65535';
const URL_ERROR = 'must be an http or https address without a path, such as https://pay.example.org';

const isProxy = (proxy: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(proxy) ||
  isIP(proxy) !== 0 ||
  z.union([z.cidrv4(), z.cidrv6()]).safeParse(proxy).success;

const environment = z.object({
  HOST: z.union([z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_ERROR)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_ERROR))
    .default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: URL_ERROR })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, URL_ERROR)
    .transform((url) => url.origin)
    .optional(),
  TRUST_PROXY: list
    .refine((proxies) => proxies.every(isProxy), "must be the proxy's IP address or range, such as 127.0.0.1")
    .transform(String)
    .optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET_KEY: secret.optional(),
  OPERATOR_TOKEN: secret.regex(/^[!-~]+$/, 'must be printable ASCII without spaces').optional(),
  REDIRECT_URIS: list.pipe(z.array(z.url('must be addresses with commas between them'))).default([]),
  SUPPORT_CONTACT: z.string().default('whoever gave you your tag'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

/** Parses variables with a schema. Outer spaces are dropped, and an empty variable counts as unset. */
export function parseVariables<T>(schema: z.ZodType<T>, variables: NodeJS.ProcessEnv): T {
  const set = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(set));
  if (error)
    throw new StartRefusal(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '),
    );
  return data;
}

export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv): Settings {
  const env = parseVariables(environment, variables);
  const hasBank = Object.keys(originatorVariables.in.shape).some((name) => variables[name]?.trim());
  return {
    mode,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    trustProxy: env.TRUST_PROXY,
    dataDir: resolve(env.DATA_DIR ?? (mode === 'real' ? '.data/live' : '.data/demo')),
    databaseUrl: mode === 'fake' ? undefined : env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    operatorToken: env.OPERATOR_TOKEN,
    redirectUris: env.REDIRECT_URIS,
    supportContact: env.SUPPORT_CONTACT,
    logLevel: env.LOG_LEVEL,
    originator: hasBank ? parseVariables(originatorVariables, variables) : undefined,
  };
}

export function publicUrlOf({ publicUrl, host, port }: Settings): string {
  return publicUrl ?? new URL(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;
}

export function isLoopback(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(hostname);
}

/** Refuses settings that would put play money on the network, or real passwords on it unencrypted. */
export function checkSafeToServe(settings: Settings, share: boolean): void {
  const { mode, host, trustProxy, databaseUrl, secretKey, operatorToken } = settings;
  const { protocol, hostname } = new URL(publicUrlOf(settings));
  const isLocal = isLoopback(host) && isLoopback(hostname);
  const faults: [boolean, string][] = [
    [mode === 'fake' && !isLocal, 'The fake server listens on loopback only. Unset HOST and PUBLIC_URL.'],
    [
      mode === 'demo' && !isLocal && !share,
      'The demo lets anyone make money. Add --share to offer it off loopback.',
    ],
    [
      mode === 'real' && protocol !== 'https:' && !isLoopback(hostname),
      'PUBLIC_URL must be https unless it is loopback.',
    ],
    [
      protocol === 'https:' && !trustProxy,
      'TRUST_PROXY must name the proxy that serves an https PUBLIC_URL.',
    ],
    [
      Boolean(databaseUrl) && !(secretKey && operatorToken),
      'SECRET_KEY and OPERATOR_TOKEN are required with DATABASE_URL.',
    ],
  ];
  for (const [isFault, message] of faults) if (isFault) throw new StartRefusal(message);
}
