import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { LIMITS } from '@/domain/limits';
import { invalid } from '@/domain/refusal';
import type { ShopContext } from '../shop-context';

const SIGNATURES = { 'image/png': '89504e470d0a1a0a', 'image/jpeg': 'ffd8ff' };

function mediaTypeOf(base64: string): string {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > LIMITS.logoBytes)
    throw invalid('image', `A logo can be at most ${LIMITS.logoBytes / 1024} kB`);
  const [mediaType] =
    Object.entries(SIGNATURES).find(([, signature]) => bytes.toString('hex', 0, 8).startsWith(signature)) ??
    [];
  if (!mediaType) throw invalid('image', 'A logo must be a PNG or JPEG picture');
  return mediaType;
}

const MOST_PIXELS = 1500 * 1500;

/** Whether next to nothing of a logo would show on white. One too large to unpack safely is taken to show. */
export function isPaleLogo(base64: string): boolean {
  const bytes = Buffer.from(base64, 'base64');
  try {
    // pngjs bounds its unpacking by the stated size, except for an interlaced picture.
    const interlaced = bytes[28] !== 0;
    if (interlaced || bytes.readUInt32BE(16) * bytes.readUInt32BE(20) > MOST_PIXELS) return false;
    const { data } = PNG.sync.read(bytes);
    const pixels = { clear: 0, pale: 0, dark: 0 };
    for (let at = 0; at < data.length; at += 4) {
      const light = data.readUInt8(at) + data.readUInt8(at + 1) + data.readUInt8(at + 2);
      pixels[data.readUInt8(at + 3) < 128 ? 'clear' : light > 3 * 215 ? 'pale' : 'dark']++;
    }
    return pixels.clear > 0 && pixels.pale > 4 * pixels.dark;
  } catch {
    return false;
  }
}

/** Replaces or removes the logo. Each one gets a new address, so it can be cached for good. */
export async function setLogo({ db, shop }: ShopContext, base64: string | null) {
  const logo =
    base64 === null ? null : { id: randomUUID(), shopId: shop.id, mediaType: mediaTypeOf(base64), base64 };
  await db.logos.remove({ shopId: shop.id });
  if (logo) await db.logos.insert(logo);
  const logoId = logo?.id ?? null;
  await db.shops.update({ id: shop.id }, { logoId, logoIsPale: logo && isPaleLogo(logo.base64) });
}
