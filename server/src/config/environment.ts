import { statSync } from 'node:fs';
import { z } from 'zod';

const SECRET_MIN_LENGTH = 32;
const DEFAULT_PORT = 4000;

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export const migrationEnvironment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const clientIdsSchema = z.string().transform((list) => list.split(',').map((id) => id.trim()));

export const providerEnvironment = z.object({
  APPLE_CLIENT_IDS: clientIdsSchema.optional(),
  GOOGLE_CLIENT_IDS: clientIdsSchema.optional(),
});

export const serverEnvironment = migrationEnvironment.extend({
  ...providerEnvironment.shape,
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(DEFAULT_PORT),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  MEDIA_DIR: z.string().refine(isFolder, 'must be a folder that exists'),
  SIGNING_SECRET: z
    .string()
    .min(SECRET_MIN_LENGTH, `needs ${SECRET_MIN_LENGTH} characters or more`),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
});

/** Throws one line that names every setting that is missing or wrong. An empty one is missing. */
export function readEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`${problems.join('; ')}.`);
}
