import { randomUUID } from 'node:crypto';
import { recordsApi } from '@/domain/endpoints/records';
import { indexById } from '@/domain/lists';
import { conflict } from '@/domain/refusal';
import { CUSTODY_KINDS } from '@/domain/schemas/record';
import { byName } from '@/domain/search';
import { route, type StaffCaller } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import { grantFor } from './permissions';

const NEWEST = { orderBy: ['revision'], descending: true } as const;

const newEntry = ({ shop, staff }: StaffCaller, petId: string) => ({
  id: randomUUID(),
  petId,
  shopId: shop.id,
  staffId: staff.id,
  revision: shop.revision,
});

async function withStaffNames<Entry extends { staffId: string }>(
  { db, shop }: ShopContext,
  entries: Entry[],
) {
  const staff = indexById(await db.staff.find({ shopId: shop.id }, { only: ['id', 'name'] }));
  return entries.map((entry) => ({
    ...entry,
    staffName: found(staff.get(entry.staffId), 'Staff member').name,
  }));
}

async function notesOf(context: ShopContext, petId: string) {
  const notes = await withStaffNames(
    context,
    await context.db.clinicalNotes.find({ petId, shopId: context.shop.id }, NEWEST),
  );
  const corrected = new Set(notes.map(({ corrects }) => corrects));
  return notes.map((note) => ({ ...note, struck: corrected.has(note.id) }));
}

const custodyOf = async (context: ShopContext, petId: string) =>
  withStaffNames(context, await context.db.custodyEvents.find({ petId, shopId: context.shop.id }, NEWEST));

export const recordRoutes = [
  route(recordsApi.inCare, async ({ db, shop }) => {
    const grants = shop.custodyEnabled
      ? await db.permissions.find({ shopId: shop.id, granted: true, lastCustody: 'check_in' })
      : [];
    const pets = byName(await db.pets.find({ id: { in: grants.map(({ petId }) => petId) } }));
    const members = indexById(await db.members.find({ id: { in: pets.map(({ memberId }) => memberId) } }));
    return { items: pets.map((pet) => ({ pet, member: found(members.get(pet.memberId), 'Member') })) };
  }),

  route(recordsApi.notes, async (context, { params }) => {
    await grantFor(context, params.id, 'clinical');
    return { items: await notesOf(context, params.id) };
  }),

  route(recordsApi.addNote, async (context, { params, body: { text, weightKg = null, corrects = null } }) => {
    const { petId } = await grantFor(context, params.id, 'clinical');
    const noteOf = async (id: string) =>
      found(
        (await notesOf(context, petId)).find((note) => note.id === id),
        'Note',
      );
    const id = await context.once(async () => {
      if (corrects && (await noteOf(corrects)).struck)
        throw conflict('already_corrected', 'Someone has already corrected this note.');
      const note = { ...newEntry(context, petId), createdAt: context.now, text, weightKg, corrects };
      await context.db.clinicalNotes.insert(note);
      return note.id;
    });
    return noteOf(id);
  }),

  route(recordsApi.custody, async (context, { params }) => {
    const { petId, lastCustody } = await grantFor(context, params.id, 'custody');
    return {
      items: await custodyOf(context, petId),
      allowed: CUSTODY_KINDS.filter((kind) => kind !== lastCustody),
    };
  }),

  route(recordsApi.addCustody, async (context, { params, body: { kind, note } }) => {
    const grant = await grantFor(context, params.id, 'custody');
    const id = await context.once(async () => {
      if (grant.lastCustody === kind)
        throw conflict('out_of_turn', `This pet is already checked ${kind === 'check_in' ? 'in' : 'out'}.`);
      const event = { ...newEntry(context, grant.petId), kind, at: context.now, note: note || null };
      await context.db.custodyEvents.insert(event);
      await context.db.permissions.update({ id: grant.id }, { lastCustody: kind });
      return event.id;
    });
    return found(
      (await custodyOf(context, grant.petId)).find((event) => event.id === id),
      'Event',
    );
  }),
];
