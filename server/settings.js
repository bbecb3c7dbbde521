const REQUIRED = {
  PORT: {
    example: '3030',
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= 65535
  },
  DATABASE_FILE: { example: '/var/lib/smalt/smalt.sqlite', isValid: () => true },
  SMTP_URL: {
    example: 'smtps://user:password@mail.example.com',
    isValid: (value) => /^smtps?:\/\/./.test(value) && URL.canParse(value)
  },
  MAIL_FROM: { example: 'Smalt <hello@example.com>', isValid: (value) => value.includes('@') }
};

/** Throws, naming each of the settings that is missing or malformed. Values are never echoed. */
export function checkSettings(env, names) {
  const faults = names.flatMap((name) => {
    const { example, isValid } = REQUIRED[name];
    if (!env[name]?.trim()) return `${name} is not set. Example: ${example}`;
    return isValid(env[name]) ? [] : `${name} is not valid. Example: ${example}`;
  });
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

export function readSettings(env) {
  checkSettings(env, Object.keys(REQUIRED));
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
