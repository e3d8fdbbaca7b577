import { randomUUID } from 'node:crypto';
import { conflict, forbidden } from '@/domain/refusal';
import { petsAtHome } from '@/domain/sales';
import { isWithdrawnOnPhone, type Permission, type Scope, scopesOf } from '@/domain/schemas/permission';
import { petsOf } from '../members/contact';
import { petOfShop } from '../members/pets';
import type { ShopContext } from '../shop-context';

export async function permissionsOf(context: ShopContext, petId: string) {
  await petOfShop(context, petId);
  return context.db.permissions.find({ petId, shopId: context.shop.id }, { orderBy: ['scope'] });
}

/** A pet whose record is open to this shop. Every read and write of one goes through here. */
export async function permittedPet(context: ShopContext, petId: string, scope: Scope) {
  const { db, shop } = context;
  const pet = await petOfShop(context, petId);
  if (!scopesOf(shop).includes(scope))
    throw forbidden('records_off', 'These records are turned off in Settings.');
  if (!(await db.permissions.first({ petId, shopId: shop.id, scope, granted: true })))
    throw forbidden('no_permission', 'Permission not granted');
  return pet;
}

type Answer = Pick<Permission, 'petId' | 'scope' | 'granted' | 'method'> & { signedBy?: string };

/** Every grant and withdrawal goes through here, and is logged. */
export async function setPermission(
  { db, shop, now }: ShopContext,
  { petId, scope, granted, method, signedBy }: Answer,
) {
  const which = { petId, shopId: shop.id, scope };
  const before = await db.permissions.first(which);
  if (granted && method !== 'phone' && isWithdrawnOnPhone(before))
    throw conflict(
      'withdrawn_on_phone',
      'This was withdrawn on the owner’s phone, so it can be allowed again only there.',
      scope,
    );
  const firmer = !granted && method === 'phone' && !isWithdrawnOnPhone(before);
  if ((before?.granted ?? false) === granted && !firmer) return;

  const permission = {
    ...which,
    id: before?.id ?? randomUUID(),
    granted,
    changedAt: now,
    method,
    signedBy: signedBy ?? null,
  };
  await (before ? db.permissions.update({ id: before.id }, permission) : db.permissions.insert(permission));
  await db.permissionLog.insert({ ...permission, id: randomUUID(), revision: shop.revision });
  if (scope === 'custody' && granted)
    await db.pets.update({ id: petId, shopId: shop.id }, { stayDismissed: false });
}

/** What was ticked on the join form, for each pet at home. */
export async function grantOnJoining(context: ShopContext, memberId: string, scopes: readonly Scope[] = []) {
  for (const scope of scopes)
    for (const { id: petId } of petsAtHome({ pets: await petsOf(context, memberId) }))
      await setPermission(context, { petId, scope, granted: true, method: 'phone' });
}
