import { randomUUID } from 'node:crypto';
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

/** Replaces or removes the logo. Each one gets a new address, so it can be cached for good. */
export async function setLogo({ db, shop }: ShopContext, base64: string | null) {
  const logo =
    base64 === null ? null : { id: randomUUID(), shopId: shop.id, mediaType: mediaTypeOf(base64), base64 };
  await db.logos.remove({ shopId: shop.id });
  if (logo) await db.logos.insert(logo);
  const logoId = logo?.id ?? null;
  await db.shops.update({ id: shop.id }, { logoId });
}
