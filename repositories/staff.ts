import { queryOptions } from '@tanstack/react-query';
import { takeTill, useSession } from '@/contexts/session';
import { staffApi } from '@/domain/endpoints/staff';
import { upsert } from '@/domain/lists';
import type { Staff } from '@/domain/schemas/staff';
import { byName } from '@/domain/search';
import { editCached, PERSISTED } from './cache';
import { type BodyOf, itemsOf, read, type Send } from './server';

export const staffQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['staff'],
  queryFn: () => read(staffApi.list).then(itemsOf),
});

function cachePerson(person: Staff) {
  editCached(staffQuery, (staff) => byName(upsert(staff, person)));
  return person;
}

export const staffWrites = (send: Send) => ({
  add: (body: BodyOf<typeof staffApi.create>) => send(staffApi.create, { body }).then(cachePerson),
  async update(id: string, body: BodyOf<typeof staffApi.update>) {
    const person = await send(staffApi.update, { params: { id }, body });
    // Someone who changes their own PIN stays at the till.
    if (body.pinHash && useSession.getState().atTill?.staffId === id) takeTill(person);
    cachePerson(person);
  },
  async remove(id: string) {
    const { outcome } = await send(staffApi.remove, { params: { id } });
    editCached(staffQuery, (staff) =>
      staff.flatMap((each) =>
        each.id !== id ? each : outcome === 'archived' ? { ...each, active: false } : [],
      ),
    );
    return outcome;
  },
  resetPin: (id: string, body: BodyOf<typeof staffApi.resetPin>) =>
    send(staffApi.resetPin, { params: { id }, body }).then(cachePerson),
});
