import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { forbidden } from '@/domain/refusal';
import { type Permission, type permissionInput, type Scope, scopesOf } from '@/domain/schemas/permission';
import { found, type ShopContext } from '../shop-context';

/** The grant that opens a pet's records to this shop. Every read and write of them goes through here. */
export async function grantFor({ db, shop }: ShopContext, petId: string, scope: Scope) {
  const pet = await db.pets.first({ id: petId });
  found(pet && (await db.memberships.first({ memberId: pet.memberId, shopId: shop.id })), 'Pet');
  if (!scopesOf(shop).includes(scope))
    throw forbidden('records_off', 'These records are turned off in Settings.');
  const grant = await db.permissions.first({ petId, shopId: shop.id, scope, granted: true });
  if (!grant) throw forbidden('no_permission', 'Permission not granted');
  return grant;
}

export async function setPermission(
  { db, now }: ShopContext,
  memberId: string,
  input: z.output<typeof permissionInput>,
): Promise<Permission> {
  const { granted, ...which } = input;
  found(await db.pets.first({ id: input.petId, memberId }), 'Pet');
  const before = await db.permissions.first(which);
  if (before?.granted === granted) return before;
  const permission = { ...input, id: before?.id ?? randomUUID(), changedAt: now, lastCustody: null };
  await (before ? db.permissions.update({ id: before.id }, permission) : db.permissions.insert(permission));
  return permission;
}
