import type { Pet } from './schemas/pet';

/** No 0, O, 1, I or L, so that a worn tag can be read out. */
export const TAG_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const TAG_LENGTH = 10;

const TAG = new RegExp(`^[${TAG_ALPHABET}]{${TAG_LENGTH}}$`);

/** The tag code in scanned or typed text, if that is what it is. */
export function readTagCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return TAG.test(code) ? code : null;
}

export const hasTag = ({ tagCode, otherTagCodes }: Pet, scanned: string | null) =>
  scanned !== null && (tagCode === scanned || otherTagCodes.includes(scanned));
