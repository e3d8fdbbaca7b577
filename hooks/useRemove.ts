import { ask, confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import type { Item } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import type { Offer } from '@/domain/schemas/offer';
import type { Staff } from '@/domain/schemas/staff';
import { catalogueWrites } from '@/repositories/catalogue';
import { memberWrites } from '@/repositories/members';
import { offerWrites } from '@/repositories/offers';
import { type Send, sendAs } from '@/repositories/server';
import { staffWrites } from '@/repositories/staff';
import { useRole } from './useRole';

/** The owner's ways to delete. Each asks for the owner's PIN if it must, then asks again, and answers whether it went ahead. */
export function useRemove() {
  const { approve } = useRole();

  async function remove(name: string, write: (send: Send) => Promise<'deleted' | 'archived'>) {
    const body = 'If any booking, sale or record refers to it, it is archived instead and the history stays.';
    const owner = await approve('owner');
    if (!owner || !(await confirm(`Delete ${name}?`, body, 'Delete'))) return false;
    showToast(
      (await write(sendAs(owner.id))) === 'deleted'
        ? `${name} was deleted.`
        : `${name} was archived, to keep the history.`,
    );
    return true;
  }

  async function erase({ id, name }: Member, approver?: Staff) {
    const body =
      'Their name, number, email, pets, tags, stamps and all clinical and custody records go, here and on every tablet. Their sales stay in the takings, with no name. This cannot be undone.';
    const owner = approver ?? (await approve('owner'));
    if (!owner || !(await confirm(`Erase ${name}?`, body, 'Erase for good'))) return false;
    await memberWrites(sendAs(owner.id)).erase(id);
    showToast('The member was erased.');
    return true;
  }

  return {
    item: (item: Item) => remove(item.name, (send) => catalogueWrites(send).remove(item)),
    offer: ({ id, title }: Offer) => remove(title, (send) => offerWrites(send).remove(id)),
    person: ({ id, name }: Staff) => remove(name, (send) => staffWrites(send).remove(id)),
    erase,
    async member(person: Member) {
      const owner = await approve('owner');
      const choice =
        owner &&
        (await ask({
          title: `Remove ${person.name}?`,
          body: 'Their future bookings, codes and reminders end. If they rejoin, their stamps and tags come back.',
          answers: [
            { label: 'Remove member', value: 'remove', look: 'danger' },
            { label: 'Erase them for good…', value: 'erase', look: 'plain' },
          ],
        }));
      if (!owner || choice !== 'remove') return choice === 'erase' && erase(person, owner);
      await memberWrites(sendAs(owner.id)).remove(person.id);
      showToast(`${person.name} is no longer a member.`);
      return true;
    },
  };
}
