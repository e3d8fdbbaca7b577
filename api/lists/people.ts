import type { Rows } from '../store';

export type Findable = Pick<Rows['memberships'], 'searchText' | 'phoneKey' | 'email'>;

export const namePart = ({ searchText }: Pick<Findable, 'searchText'>) =>
  searchText.slice(0, searchText.indexOf('|'));

/** Finds the same person again: the same name, with no number or email to say otherwise. */
export function peopleIndex<Person extends Findable>() {
  const byName = new Map<string, Map<string, Person[]>>();
  return {
    add(person: Person) {
      const byPhone = byName.get(namePart(person)) ?? new Map<string, Person[]>();
      const alike = byPhone.get(person.phoneKey) ?? [];
      alike.push(person);
      byName.set(namePart(person), byPhone.set(person.phoneKey, alike));
    },
    find(wanted: Findable, couldBe: (person: Person) => boolean = () => true) {
      const { phoneKey, email } = wanted;
      const byPhone = byName.get(namePart(wanted));
      if (!byPhone) return undefined;
      const unsure = phoneKey
        ? byPhone.get('')?.filter((person) => [phoneKey, ''].includes(person.phoneKey))
        : [...byPhone.values()].flat();
      return (
        (phoneKey && byPhone.get(phoneKey)?.[0]) ||
        unsure?.find((person) => (email && person.email ? email === person.email : couldBe(person)))
      );
    },
  };
}
