import { isIP } from 'node:net';

// Not 'trace': at that level Fastify logs the raw bytes of a malformed request.
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug'];
const NAMED_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isAddressRange = (text) =>
  NAMED_ADDRESS_RANGES.includes(text) || isIP(text.split('/')[0]) > 0;

const SETTINGS = {
  PORT: {
    example: '3030',
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= 65535
  },
  DATABASE_FILE: { example: '/var/lib/smalt/smalt.sqlite', isValid: () => true },
  SMTP_URL: {
    example: 'smtps://user:password@mail.example.com',
    isValid: (value) => /^smtps?:\/\/./.test(value) && URL.canParse(value)
  },
  MAIL_FROM: { example: 'Smalt <hello@example.com>', isValid: (value) => value.includes('@') },
  TRUST_PROXY: {
    isOptional: true,
    example: 'loopback,10.0.0.0/8',
    isValid: (value) => value.split(',').every((range) => isAddressRange(range.trim()))
  },
  LOG_LEVEL: { isOptional: true, example: 'warn', isValid: (value) => LOG_LEVELS.includes(value) }
};

/** Throws an error that lists each of `names` that is missing or malformed, without its value. */
export function checkSettings(env, names) {
  const errors = names.flatMap((name) => {
    const { example, isOptional, isValid } = SETTINGS[name];
    if (isOptional && !env[name]) return [];
    if (!env[name]?.trim()) return `${name} is not set. Example: ${example}`;
    return isValid(env[name]) ? [] : `${name} is not valid. Example: ${example}`;
  });
  if (errors.length > 0) throw new Error(errors.join('\n'));
}

export function readSettings(env) {
  checkSettings(env, Object.keys(SETTINGS));
  return {
    port: Number(env.PORT),
    host: env.HOST || '127.0.0.1',
    databaseFile: env.DATABASE_FILE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY || false,
    logger: { level: env.LOG_LEVEL || 'info' }
  };
}
