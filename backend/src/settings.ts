import { z } from 'zod';

function address(protocol: RegExp, example: string): z.ZodType<string> {
  const advice = `Set it to an address such as ${example}.`;
  return z.string(advice).regex(protocol, advice);
}

const environment = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host:5432/wellmet'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: address(/@/, 'Wellmet <hello@example.com>'),
  AUTH_SECRET: z
    .string('Set it to a long random string.')
    .min(16, 'Set it to at least 16 random characters.'),
  PORT: z.coerce.number('Set it to the port to listen on.').int().min(0).max(65535),
  PUSH_URL: address(/^https?:\/\//, 'http://relay.example.com:8088').optional(),
  IOS_BUNDLE_ID: z.string().default('app.wellmet'),
  OPERATOR_EMAIL: z.email('Set it to an e-mail address.').optional(),
  INVITATIONS_PER_DAY: z.coerce.number('Set it to a number.').int().positive().default(5000),
  TRUSTED_PROXIES: z.string().optional(),
  ALLOWED_ORIGIN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environment>;

/** A reason not to start that the operator can fix, told without a stack trace. */
export class StartupError extends Error {}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environment.safeParse(given);
  if (result.success) return result.data;

  const sentences = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `The setting ${name} is ${name in given ? 'not valid' : 'missing'}. ${message}`;
  });
  throw new StartupError(sentences.join('\n'));
}
