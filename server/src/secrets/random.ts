import {hash, randomBytes, randomInt} from 'node:crypto';

/** Without 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V, which are misread. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

export const randomCode = (length: number): string =>
  Array.from(
    {length},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A fast hash is enough for a secret too random to guess. */
export const digest = (secret: string | Buffer): string =>
  hash('sha256', secret, 'base64url');
