import { createHash, randomBytes, randomInt } from 'node:crypto';
import { TAG_ALPHABET, TAG_LENGTH } from '@/domain/tag-code';

export const newToken = () => randomBytes(32).toString('base64url');

/** Half the length, for a link that has to fit a QR which scans from across a counter. */
export const newLinkToken = () => randomBytes(16).toString('base64url');

export const sha256 = (text: string | Uint8Array) => createHash('sha256').update(text).digest('hex');

export const newTagCode = () =>
  Array.from({ length: TAG_LENGTH }, () => TAG_ALPHABET[randomInt(TAG_ALPHABET.length)]).join('');

export const randomCode = () => String(randomInt(10_000)).padStart(4, '0');
