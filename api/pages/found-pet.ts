import { readTagCode, shopKeyOf } from '@/domain/tag-code';
import { petWithTag } from '../members/pets';
import type { ServerDeps } from '../server-deps';
import { shopContext } from '../shop-context';
import { markup, publicPage, shopSection } from './page';

export const UNKNOWN_TAG_PAGE = publicPage(
  'We can’t place this tag',
  'If a number is printed on it, please call that. Otherwise, any vet can check the pet for a microchip.',
);

/** What a finder sees. It says nothing of the owner. */
export async function foundPetPage({ store, clock }: ServerDeps, shopKey: string, scanned: string) {
  const tagCode = readTagCode(scanned);
  if (!tagCode) return undefined;
  const copy = (await store.pets.find({ tagCode })).find(
    ({ shopId }) => shopKeyOf(shopId) === shopKey.toUpperCase(),
  );
  const shop = copy && (await store.shops.first({ id: copy.shopId }));
  const pet = shop && (await petWithTag(shopContext(store, shop, clock()), tagCode));
  if (!pet || !(await store.memberships.first({ memberId: pet.memberId, shopId: shop.id, status: 'active' })))
    return undefined;
  return publicPage(
    `You found ${pet.name}`,
    `Thank you! ${shop.name} knows ${pet.name}’s family and can reach them.`,
    markup`${shopSection(shop, 'main')}
<section><h2>Read them this code</h2><output>${tagCode}</output></section>`,
  );
}
