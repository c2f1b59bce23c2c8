import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isConfidentialUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const countSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** A schema for a path, whose output is the file's parsed contents. */
function createFileSchema<Contents>(
  description: string,
  parseContents: (bytes: Buffer) => Contents,
): z.ZodType<Contents, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContents(readFileSync(path));
    } catch {
      // A parser's own message could quote a private key.
      context.addIssue(`Cannot read ${description} from ${path}`);
      return z.NEVER;
    }
  });
}

const certificateFileSchema = createFileSchema(
  'a certificate',
  (bytes) => new X509Certificate(bytes).raw,
);

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === 'rsa'),
});

const serviceAccountFileSchema = createFileSchema('a service account key', (bytes) =>
  serviceAccountSchema.parse(JSON.parse(bytes.toString())),
);

const configSchema = z
  .object({
    HOST: z.string().min(1).default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    TRUSTED_PROXIES: listSchema.default([]),

    SUMMARY_PROVIDER_NAME: z.string().trim().min(1),
    MODEL_BASE_URL: z
      .url({ protocol: /^https?$/, abort: true })
      .refine(isConfidentialUrl, 'Must use HTTPS, except on loopback'),
    MODEL_NAME: z.string().min(1),
    MODEL_API_KEY: z.string().min(1),
    MODEL_TIMEOUT_MS: countSchema.default(30_000),

    APPLICATION_ID: z.string().min(1).default('app.benchlight.journal'),
    APP_STORE_APP_ID: countSchema.optional(),
    APP_STORE_ROOT_CERTIFICATES: listSchema.pipe(z.array(certificateFileSchema)).optional(),
    APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
    PLAY_SERVICE_ACCOUNT: serviceAccountFileSchema.optional(),

    IP_LIMIT_PER_MINUTE: countSchema.default(20),
    SUBSCRIPTION_LIMIT_PER_DAY: countSchema.default(20),
    TEST_SUBSCRIPTION_LIMIT_PER_DAY: countSchema.default(5),
    GLOBAL_LIMIT_PER_DAY: countSchema.default(5000),
  })
  .refine(
    (config) => Boolean(config.APP_STORE_APP_ID) === Boolean(config.APP_STORE_ROOT_CERTIFICATES),
    'Set APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATES together',
  )
  .refine(
    (config) => config.APP_STORE_ROOT_CERTIFICATES ?? config.PLAY_SERVICE_ACCOUNT,
    'Set APP_STORE_ROOT_CERTIFICATES, PLAY_SERVICE_ACCOUNT or both',
  );

export type ServerConfig = z.infer<typeof configSchema>;

/** Validates `variables` and reads the files that they name. Its error lists each invalid one. */
export function loadConfig(variables: Record<string, string | undefined>): ServerConfig {
  const result = configSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
