import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** One of OWASP's equivalent scrypt settings, needing 32 MB. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  // Keyboards differ in how they encode an accent.
  const text = password.normalize('NFKC');
  return new Promise((resolve, reject) =>
    scrypt(text, salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

const formatHash = (salt: string, key: Buffer): string =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');

/** The cost is stored with the hash, so it can be raised later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return formatHash(salt, await deriveKey(password, salt, COST));
}

const NO_ACCOUNT = formatHash('none', randomBytes(KEY_BYTES));

/** With no hash it fails just as slowly, so timing does not tell which emails have accounts. */
export async function passwordMatches(password: string, hash: string = NO_ACCOUNT): Promise<boolean> {
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await deriveKey(password, salt!, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key!, 'base64url'));
}
