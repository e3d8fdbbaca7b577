import { withinUndo } from '@/domain/bookings';
import { recordsApi } from '@/domain/endpoints/records';
import { sortBy } from '@/domain/lists';
import { conflict } from '@/domain/refusal';
import { CUSTODY_KINDS } from '@/domain/schemas/record';
import { fold } from '@/domain/search';
import { route, type StaffCaller } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import { grantFor } from './permissions';

const NEWEST = { orderBy: ['revision'], descending: true } as const;

const newEntry = ({ shop, staff }: StaffCaller, id: string, petId: string) => ({
  id,
  petId,
  shopId: shop.id,
  staffId: staff.id,
  staffName: staff.name,
  revision: shop.revision,
});

const notesOf = ({ db, shop }: ShopContext, petId: string) => db.notesOf(shop.id, petId);
const custodyOf = ({ db, shop }: ShopContext, petId: string) =>
  db.custodyEvents.find({ petId, shopId: shop.id }, NEWEST);

export const recordRoutes = [
  route(recordsApi.inCare, async ({ db, shop }) => ({
    items: shop.custodyEnabled ? sortBy(await db.petsInCare(shop.id), ({ pet }) => fold(pet.name)) : [],
  })),

  route(recordsApi.notes, async (context, { params }) => {
    await grantFor(context, params.id, 'clinical');
    return { items: await notesOf(context, params.id) };
  }),

  route(
    recordsApi.addNote,
    async (context, { params, body: { id: name, text, weightKg = null, corrects = null } }) => {
      const { petId } = await grantFor(context, params.id, 'clinical');
      const noteOf = async (id: string) =>
        found(
          (await notesOf(context, petId)).find((note) => note.id === id),
          'Note',
        );
      const { db, now, staff } = context;
      const id = await context.create(db.clinicalNotes, name, {
        async insert(noteId) {
          if (corrects && (await noteOf(corrects)).struck)
            throw conflict('already_corrected', 'Someone has already corrected this note.');
          await db.clinicalNotes.insert({
            ...newEntry(context, noteId, petId),
            createdAt: now,
            text,
            weightKg,
            corrects,
          });
        },
        // The one edit that a note allows: its author's, who has not yet heard that it was saved.
        async correct(noteId) {
          const note = await noteOf(noteId);
          if (note.text === text && note.weightKg === weightKg) return;
          if (note.struck || note.staffId !== staff.id || !withinUndo(note.createdAt, now))
            throw conflict(
              'note_saved',
              'This note was already saved as first written. Use Correct to change it.',
            );
          await db.clinicalNotes.update({ id: noteId }, { text, weightKg });
        },
      });
      return noteOf(id);
    },
  ),

  route(recordsApi.custody, async (context, { params }) => {
    const { petId, lastCustody } = await grantFor(context, params.id, 'custody');
    return {
      items: await custodyOf(context, petId),
      allowed: CUSTODY_KINDS.filter((kind) => kind !== lastCustody),
    };
  }),

  route(recordsApi.addCustody, async (context, { params, body: { id: name, kind, note } }) => {
    const grant = await grantFor(context, params.id, 'custody');
    const id = await context.create(context.db.custodyEvents, name, {
      correct: (eventId) => context.db.custodyEvents.update({ id: eventId }, { note: note || null }),
      async insert(eventId) {
        if (grant.lastCustody === kind)
          throw conflict('out_of_turn', `This pet is already checked ${kind === 'check_in' ? 'in' : 'out'}.`);
        const event = {
          ...newEntry(context, eventId, grant.petId),
          kind,
          at: context.now,
          note: note || null,
        };
        await context.db.custodyEvents.insert(event);
        await context.db.permissions.update({ id: grant.id }, { lastCustody: kind });
      },
    });
    return found(
      (await custodyOf(context, grant.petId)).find((event) => event.id === id),
      'Event',
    );
  }),
];
