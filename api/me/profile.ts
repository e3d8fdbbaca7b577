import type { ReplyOf } from '@/domain/endpoints/endpoint';
import { meApi } from '@/domain/endpoints/me';
import { idsOf, indexById, upsert, withoutId } from '@/domain/lists';
import type { ContactInput } from '@/domain/schemas/member';
import type { Pet, PetChanges, PetInput } from '@/domain/schemas/pet';
import { byName } from '@/domain/search';
import { cardsWithToken } from '../http/access';
import type { MemberCaller } from '../http/route';
import { petsOf, saveMember } from '../members/contact';
import {
  addPet,
  changePet,
  checkBirthDate,
  checkPetCount,
  checkPetUnused,
  petRow,
  removePet,
} from '../members/pets';
import type { CardRecord } from '../members/queries';
import { found, type ShopContext, shopContext } from '../shop-context';
import type { Db } from '../store';
import { inLockedShop, openCards, withEachCard } from './cards';

export type Profile = ReplyOf<typeof meApi.profile>;

export async function profileAt(db: Db, { member, membership, shop }: CardRecord) {
  const { memberId, name, phone, email } = membership;
  const pets = byName(await db.pets.find({ memberId, shopId: shop.id, mergedInto: null }));
  return {
    member: { ...member, name, phone, email },
    pets,
    permissions: await db.permissions.find({ petId: { in: idsOf(pets) }, shopId: shop.id }),
  };
}

/** The member as the shops of this phone's cards know them. With no open card, as they left or have since said. */
export async function profileOf(db: Db, cards: readonly CardRecord[]): Promise<Profile> {
  const open = openCards(cards);
  const sources = open.length > 0 ? open : cards.filter(({ card }) => !card.moved);
  const profiles = [];
  for (const source of sources) profiles.push(await profileAt(db, source));
  return {
    member: found(profiles.at(-1), 'Member').member,
    pets: byName([...indexById(profiles.flatMap(({ pets }) => pets)).values()]),
    permissions: profiles.flatMap(({ permissions }) => permissions),
    ...(open.length === 0 && sources[0]?.card.ownProfile),
  };
}

const reread = async ({ deps: { store }, token }: MemberCaller) =>
  profileOf(store, await cardsWithToken(store, token));

/** With no shop to tell, a change is kept with the phone's cards, where no shop sees it, for the next one that they join. */
async function changeProfile(
  caller: MemberCaller,
  inShop: Parameters<typeof withEachCard>[1],
  alone: (profile: Profile) => Partial<Profile>,
) {
  const [{ card }] = caller.cards as [CardRecord];
  if (openCards(caller.cards).length > 0) await withEachCard(caller, inShop);
  else {
    const profile = await reread(caller);
    const { member, pets } = { ...profile, ...alone(profile) };
    checkPetCount(pets.length);
    await inLockedShop(caller, card.shopId, (context) => {
      for (const pet of pets) checkBirthDate(context, pet);
      return context.once(() =>
        context.db.cards.update(
          { tokenHash: card.tokenHash },
          { ownProfile: { member, pets: meApi.profile.reply.shape.pets.parse(pets) } },
        ),
      );
    });
  }
  return reread(caller);
}

const petIn = ({ pets }: Profile, id: string) =>
  found(
    pets.find((pet) => pet.id === id),
    'Pet',
  );
const hasPet = async (context: ShopContext, memberId: string, id: string) =>
  (await petsOf(context, memberId)).some((pet) => pet.id === id);

export const updateOwnContact = (caller: MemberCaller, changes: Partial<ContactInput>) =>
  changeProfile(
    caller,
    (context, memberId) => context.once(() => saveMember(context, memberId, changes)),
    ({ member }) => ({ member: { ...member, ...changes } }),
  );

export async function addOwnPet(caller: MemberCaller, input: PetInput & { id?: string }) {
  // The first shop settles the id and the tag that the others use.
  const [{ card }] = caller.cards as [CardRecord];
  let added: Pet | undefined;
  await changeProfile(
    caller,
    async (context, memberId) =>
      (added = await addPet(context, memberId, {
        ...input,
        id: added?.id ?? input.id,
        tagCode: added?.tagCode,
      })),
    ({ member, pets }) => ({ pets: upsert(pets, (added = petRow(card.shopId, member.id, input))) }),
  );
  return found(added, 'Pet');
}

export async function updateOwnPet(caller: MemberCaller, id: string, changes: PetChanges) {
  const pet = petIn(await reread(caller), id);
  return petIn(
    await changeProfile(
      caller,
      async (context, memberId) =>
        (await hasPet(context, memberId, id)) &&
        context.once(() => changePet(context, id, changes, 'member')),
      ({ pets }) => ({ pets: upsert(pets, { ...pet, ...changes }) }),
    ),
    id,
  );
}

export async function removeOwnPet(caller: MemberCaller, id: string) {
  const { store } = caller.deps;
  const copies = await store.pets.find({ id });
  const holders = caller.cards.filter(
    ({ card }) =>
      !card.moved &&
      copies.some(({ shopId, memberId }) => shopId === card.shopId && memberId === card.memberId),
  );
  if (holders.length === 0) petIn(await reread(caller), id);
  for (const { shop, card } of openCards(holders)) {
    const context = shopContext(store, shop, caller.now);
    if (await hasPet(context, card.memberId, id)) await checkPetUnused(context, id);
  }
  await changeProfile(
    caller,
    async (context, memberId) =>
      (await hasPet(context, memberId, id)) && context.once(() => removePet(context, id)),
    ({ pets }) => ({ pets: withoutId(pets, id) }),
  );
}
