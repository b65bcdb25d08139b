import {z} from 'zod';

const required = z.string('is not set').min(1, 'is not set');

const settingsSchema = z.object({
  DATABASE_URL: required.pipe(
    z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  ),
  SMTP_URL: required.pipe(
    z.url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// address',
    }),
  ),
  MAIL_FROM: required.pipe(
    z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must be a mail address'),
  ),
  SMS_GATEWAY: required.pipe(
    z
      .string()
      .regex(
        /^[^@\s,]*\{(phone|digits)\}[^@\s,]*@[^@\s,]+$/,
        'must be an address such as {phone}@sms.example.com',
      ),
  ),
  DATA_KEY: required
    .pipe(
      z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64'),
    )
    .transform(key => Buffer.from(key, 'base64')),
  FILES_DIR: required,
  HOST: z
    .string()
    .min(1, 'must be a host name or address')
    .default('127.0.0.1'),
  PORT: z
    .string()
    .refine(
      port => /^\d+$/.test(port) && Number(port) <= 65535,
      'must be a number from 0 to 65535',
    )
    .transform(Number)
    .default(3000),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws with a line for each setting that is missing or bad. Values are never shown: some are secrets. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(env);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(issue => `${String(issue.path[0])} ${issue.message}`)
      .join('\n'),
  );
}
