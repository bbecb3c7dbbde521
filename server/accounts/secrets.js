import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { RESET_CODE_LENGTH } from '../../libs/account/rules.js';

// 32 MB a hash. Each hash records its cost, so this can rise without locking anyone out.
const PASSWORD_COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose accents.
const derive = (password, salt, { N, r, p }) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { N, r, p, maxmem: 512 * N * r });

export async function hashPassword(password, cost = PASSWORD_COST) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

export async function matchesPassword(password, passwordHash) {
  const [, N, r, p, salt, key] = passwordHash.split('$');
  const tried = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(tried, Buffer.from(key, 'base64url'));
}

export const newToken = () => randomBytes(32).toString('base64url');

export const newResetCode = () =>
  String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');

export const digest = (secret) => hash('sha256', secret, 'base64url');
