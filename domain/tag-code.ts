import type { Pet } from './schemas/pet';

/** No 0, O, 1, I or L, so that a worn tag can be read out. */
export const TAG_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const TAG_LENGTH = 10;

const TAG = new RegExp(`^[${TAG_ALPHABET}]{${TAG_LENGTH}}$`);

/** A pet has one code in every shop, so its link says which shop printed it. The start of the id is enough, and keeps the QR small. */
export const shopKeyOf = (shopId: string) => shopId.slice(0, 6).toUpperCase();

export const tagUrl = (shop: { id: string; publicUrl: string }, tagCode: string) =>
  `${shop.publicUrl}/t/${shopKeyOf(shop.id)}/${tagCode}`;

const LINK_START = /^\s*https?:\/\/[^/]+\/t\/\w+\//i;

/** The tag code in scanned or typed text, if that is what it is: a tag's link on any host, or the code alone. */
export function readTagCode(text: string): string | null {
  const code = text.replace(LINK_START, '').replace(/[\s-]/g, '').toUpperCase();
  return TAG.test(code) ? code : null;
}

export const hasTag = ({ tagCode, otherTagCodes }: Pet, scanned: string | null) =>
  scanned !== null && (tagCode === scanned || otherTagCodes.includes(scanned));
