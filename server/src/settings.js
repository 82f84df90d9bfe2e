import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_RULES, field } from '#core';

/** Something that whoever runs the server has to put right. Its message is all that they need. */
export class SetupError extends Error {}

export const IN_MEMORY = ':memory:';
export const MIN_PASSWORD_LENGTH = 12;

const CLOCK_TIME = '([01]\\d|2[0-3]):[0-5]\\d';
const anyText = { schema: z.string() };
const address = { schema: field.email, expected: 'an email address' };
const whole = (min, max, fallback) => ({
  schema: z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max)),
  expected: `a whole number from ${min} to ${max}`,
  fallback,
});

const SETTINGS = {
  PORT: whole(0, 65535, 8080),
  HOST: { ...anyText, fallback: '127.0.0.1' },
  DATA_DIR: { ...anyText, fallback: './data' },
  DATABASE_URL: {
    schema: z.union([z.literal(IN_MEMORY), z.string().regex(/^postgres(ql)?:\/\//)]),
    expected: 'a postgres:// address',
  },
  OPERATOR_EMAIL: { ...address, fallback: 'operator@example.com' },
  OPERATOR_PASSWORD: anyText,
  FILING_WINDOW_DAYS: whole(0, 366, DEFAULT_RULES.filingWindowDays),
  OPERATOR_HOURS: {
    schema: z.string().regex(new RegExp(`^${CLOCK_TIME}-(${CLOCK_TIME}|24:00)$`)),
    expected: 'two Thailand times, such as 08:00-20:00',
    fallback: DEFAULT_RULES.operatorHours,
  },
  CHANGE_SETTLE_MINUTES: {
    schema: z.coerce.number().min(0).max(10_080),
    expected: 'a number from 0 to 10080',
    fallback: DEFAULT_RULES.changeSettleMinutes,
  },
  CHANGE_GRACE_DAYS: whole(0, 366, DEFAULT_RULES.changeGraceDays),
  PAYMENT_GATEWAY: { ...anyText, fallback: 'test', neededInProduction: true },
  GATEWAY_TIMEOUT_MS: whole(1, 600_000, 10_000),
  PRICES_FILE: anyText,
  SMTP_URL: {
    schema: z.url({ protocol: /^smtps?$/, hostname: /./ }),
    expected: 'an smtp:// or smtps:// address',
    neededInProduction: true,
  },
  SUPPORT_EMAIL: { ...address, neededInProduction: true },
  MAIL_FROM: address,
  RATE_LIMIT_PER_MINUTE: whole(0, 1_000_000, 300),
  TRUST_PROXY: {
    schema: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(
        z.array(
          z.union([
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            ...[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          ]),
        ),
      ),
    expected: "your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
  },
};

export const SETTING_NAMES = Object.keys(SETTINGS);

/** Reads settings by their names in `env`. A bad value is never repeated: it may hold a password. */
export function readSettings(env, names = SETTING_NAMES) {
  const production = env.NODE_ENV === 'production';
  const problems = [];
  const settings = {};
  for (const name of names) {
    const { schema, expected, fallback, neededInProduction } = SETTINGS[name];
    const given = String(env[name] ?? '').trim();
    const { success, data } = given ? schema.safeParse(given) : { success: true, data: fallback };
    if (!success) problems.push(`${name} must be ${expected}.`);
    if (!given && production && neededInProduction) {
      problems.push(`${name} must be set when NODE_ENV is production.`);
    }
    settings[name] = data;
  }
  if (production && settings.OPERATOR_PASSWORD?.length < MIN_PASSWORD_LENGTH) {
    problems.push(`OPERATOR_PASSWORD must have ${MIN_PASSWORD_LENGTH} characters or more.`);
  }
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  return { ...settings, DATA_DIR: resolve(settings.DATA_DIR) };
}

export const rulesOf = (settings) => ({
  filingWindowDays: settings.FILING_WINDOW_DAYS,
  operatorHours: settings.OPERATOR_HOURS,
  changeSettleMinutes: settings.CHANGE_SETTLE_MINUTES,
  changeGraceDays: settings.CHANGE_GRACE_DAYS,
});
