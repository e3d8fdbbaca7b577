import { sortBy } from './lists';
import type { StampCard } from './schemas/member';
import { isWithdrawnOnPhone, type Permission } from './schemas/permission';
import type { Pet } from './schemas/pet';
import { sameName } from './search';
import { addStamps, stampsOn } from './stamps';

export type PetPair = { keep: string; merge: string };

/** The pets on two cards that are taken for one animal, until the owner says otherwise. */
export function likelyPairs(kept: readonly Pet[], merged: readonly Pet[]): PetPair[] {
  const pairs: PetPair[] = [];
  for (const other of merged) {
    const twin = kept.find(
      (each) =>
        sameName(each, other) &&
        each.species === other.species &&
        !pairs.some(({ keep }) => keep === each.id),
    );
    if (twin) pairs.push({ keep: twin.id, merge: other.id });
  }
  return pairs;
}

export const mergedCard = (kept: StampCard, merged: StampCard) =>
  addStamps(kept, stampsOn(merged), merged.freeUsed);

/** Of two answers for one pet, a withdrawal outweighs a grant, and one made on a phone outweighs any other. */
export const prevailing = <Held extends Permission>(answers: readonly Held[]) =>
  sortBy(answers, (each) => (isWithdrawnOnPhone(each) ? 0 : each.granted ? 2 : 1))[0];

export const ERASED = { memberName: 'Erased member', petName: 'Pet' };
