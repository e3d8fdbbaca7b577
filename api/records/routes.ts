import { withinUndo } from '@/domain/bookings';
import { recordsApi } from '@/domain/endpoints/records';
import { sortBy } from '@/domain/lists';
import { conflict } from '@/domain/refusal';
import { SCOPES } from '@/domain/schemas/permission';
import { CUSTODY_KINDS } from '@/domain/schemas/record';
import { fold } from '@/domain/search';
import { readPage } from '../http/page';
import { OK, route, type StaffCaller } from '../http/route';
import { petOfShop } from '../members/pets';
import { activeMembership } from '../members/view';
import { found, type ShopContext } from '../shop-context';
import { permissionsOf, permittedPet, setPermission } from './permissions';

const NEWEST = { orderBy: ['revision'], descending: true } as const;

const newEntry = ({ shop, staff }: StaffCaller, id: string, petId: string) => ({
  id,
  petId,
  shopId: shop.id,
  staffId: staff.id,
  staffName: staff.name,
  revision: shop.revision,
});

const CHARTED_WEIGHTS = 24;

const custodyOf = ({ db, shop }: ShopContext, petId: string) =>
  db.custodyEvents.find({ petId, shopId: shop.id }, NEWEST);

export const recordRoutes = [
  route(recordsApi.inCare, async ({ db, shop }) => {
    const stays = shop.custodyEnabled ? await db.petsInCare(shop.id) : [];
    return {
      items: sortBy(
        stays.filter(({ granted }) => granted),
        ({ pet }) => fold(pet.name),
      ),
      withdrawn: stays.filter(({ granted, pet }) => !granted && !pet.stayDismissed).length,
    };
  }),
  route(recordsApi.dismissWithdrawn, ({ db, shop, once }) =>
    once(async () => {
      const hidden = (await db.petsInCare(shop.id)).filter(({ granted }) => !granted);
      await db.pets.update(
        { id: { in: hidden.map(({ pet }) => pet.id) }, shopId: shop.id },
        { stayDismissed: true },
      );
    }).then(() => OK),
  ),

  route(recordsApi.permissions, async (context, { params }) => ({
    items: await permissionsOf(context, params.id),
  })),
  route(recordsApi.recordConsent, async (context, { params: { id: petId }, body }) => {
    await activeMembership(context, (await petOfShop(context, petId)).memberId);
    await context.once(async () => {
      for (const scope of SCOPES)
        if (body[scope] !== undefined)
          await setPermission(context, {
            petId,
            scope,
            granted: body[scope],
            method: 'counter',
            signedBy: body.signedBy,
          });
    });
    return { items: await permissionsOf(context, petId) };
  }),

  route(recordsApi.notes, async (context, { params, query: { limit, cursor } }) => {
    const { id: petId, shopId } = await permittedPet(context, params.id, 'clinical');
    const notes = (range: object, where?: object) =>
      context.db.notesWithCorrections({ petId, shopId, ...where }, { ...NEWEST, ...range });
    const { rows, next } = limit
      ? await readPage({ limit, cursor }, notes)
      : { rows: await notes({}), next: undefined };
    const weighed = await notes({ limit: CHARTED_WEIGHTS }, { weightKg: { gt: 0 } });
    return {
      items: rows,
      next,
      weights: weighed
        .flatMap(({ createdAt, weightKg, struck }) =>
          weightKg && !struck ? [{ at: createdAt, kg: weightKg }] : [],
        )
        .reverse(),
    };
  }),

  route(
    recordsApi.addNote,
    async (context, { params, body: { id: name, text, weightKg = null, corrects = null } }) => {
      const { id: petId, shopId } = await permittedPet(context, params.id, 'clinical');
      const noteOf = async (id: string) =>
        found((await context.db.notesWithCorrections({ id, petId, shopId }))[0], 'Note');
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
    const { id: petId, lastCustody } = await permittedPet(context, params.id, 'custody');
    return {
      items: await custodyOf(context, petId),
      allowed: CUSTODY_KINDS.filter((kind) => kind !== lastCustody),
    };
  }),

  route(recordsApi.addCustody, async (context, { params, body: { id: name, kind, note } }) => {
    const pet = await permittedPet(context, params.id, 'custody');
    const id = await context.create(context.db.custodyEvents, name, {
      correct: (eventId) => context.db.custodyEvents.update({ id: eventId }, { note: note || null }),
      async insert(eventId) {
        if (pet.lastCustody === kind)
          throw conflict('out_of_turn', `This pet is already checked ${kind === 'check_in' ? 'in' : 'out'}.`);
        const event = {
          ...newEntry(context, eventId, pet.id),
          kind,
          at: context.now,
          note: note || null,
        };
        await context.db.custodyEvents.insert(event);
        await context.db.pets.update({ id: pet.id, shopId: pet.shopId }, { lastCustody: kind });
      },
    });
    return found(
      (await custodyOf(context, pet.id)).find((event) => event.id === id),
      'Event',
    );
  }),
];
