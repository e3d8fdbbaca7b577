import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Access, Endpoint } from '@/domain/endpoints/endpoint';
import { conflict, forbidden, invalid, Refusal } from '@/domain/refusal';
import { changeKey } from '@/domain/schemas/booking';
import { id } from '@/domain/schemas/fields';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import { sha256 } from '../secrets';
import type { ServerDeps } from '../server-deps';
import { type ShopContext, shopContext } from '../shop-context';
import type { Db, Rows, Transaction } from '../store';
import { describeFault } from './errors';
import type { Caller, Route, StaffCaller } from './route';

const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export async function memberWithToken(db: Db, token: string | null) {
  const member = token && (await db.members.first({ tokenHash: sha256(token) }));
  if (!member) throw signedOut();
  return member;
}

export type Identity = { token: string | null; member?: Rows['members']; accountId?: string };

/** Checks the token, before any body is read. */
export async function identify(
  { store, signIn }: ServerDeps,
  access: Access,
  request: FastifyRequest,
): Promise<Identity> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
  if (access === 'public') return { token };
  if (access === 'member') return { token, member: await memberWithToken(store, token) };
  const accountId = token && (await signIn.accountOf(token));
  if (!accountId) throw signedOut();
  return { token, accountId };
}

async function actingStaff({ db, shop }: ShopContext, access: Role | 'queued', request: FastifyRequest) {
  const staffId = id.safeParse(request.headers['x-staff-id']).data;
  const staff = staffId && (await db.staff.first({ id: staffId, shopId: shop.id }));
  if (staff && access === 'queued') return staff;
  if (!staff || !staff.active || access === 'queued') throw forbidden('no_staff', 'Enter a staff PIN first.');
  if (!mayActAs(staff.role, access))
    throw forbidden(
      'wrong_role',
      access === 'owner' ? 'Only the owner can do this.' : 'Only the owner or a clinician can do this.',
    );
  return staff;
}

function keyOf(request: FastifyRequest) {
  const key = changeKey.optional().safeParse(request.headers['idempotency-key']);
  if (!key.success) throw invalid('Idempotency-Key', 'An Idempotency-Key has 1 to 100 plain characters.');
  return key.data;
}

async function once(
  { db, shop }: ShopContext,
  key: string,
  request: FastifyRequest,
  write: () => Promise<string>,
) {
  const requestHash = sha256(JSON.stringify([request.routeOptions.url, request.params, request.body]));
  const used = await db.usedKeys.first({ shopId: shop.id, key });
  if (used && used.requestHash !== requestHash)
    throw conflict('key_reused', 'This was already saved, with other details.');
  if (used) return used.recordId;
  const recordId = await write();
  await db.usedKeys.insert({ shopId: shop.id, key, requestHash, recordId });
  return recordId;
}

const SETUP_PATHS = /^\/(shop|staff|services|products|offers)/;

/** Locks the shop for a write. Tablets read its slow-changing lists again only after a write to one of them. */
export async function lockFor({ path }: Endpoint, db: Transaction, accountId: string) {
  const shop = await db.lockShop({ accountId });
  if (shop && SETUP_PATHS.test(path))
    await db.shops.update({ id: shop.id }, { setupRevision: shop.revision });
  return shop;
}

/** Runs a route for its caller. A staff member's write gets the shop's lock and a transaction here, so none can forget them. */
export async function serve(
  deps: ServerDeps,
  { endpoint, handle }: Route,
  identity: Identity,
  reply: FastifyReply,
) {
  const { store, clock } = deps;
  const { request, log } = reply;
  const { access } = endpoint;
  const { accountId = '' } = identity;
  const caller: Caller = { ...identity, deps, now: clock(), reply, log };
  if (access === 'public' || access === 'member' || access === 'account') return handle(caller, request);

  const followUps: (() => Promise<void>)[] = [];

  const inShop = async (db: Db, shop: Rows['shops'] | undefined) => {
    if (!shop) throw new Refusal(404, 'no_shop', 'Set up your shop first.');
    const context = shopContext(db, shop, clock());
    if (access === 'counter') return handle({ ...caller, ...context }, request);
    const key = endpoint.keyed ? keyOf(request) : undefined;
    const staffCaller: StaffCaller = {
      ...caller,
      ...context,
      key,
      staff: await actingStaff(context, access, request),
      once: (write) => (key ? once(context, key, request, write) : write()),
      afterCommit: (work) => followUps.push(work),
    };
    return handle(staffCaller, request);
  };

  if (access === 'counter' || endpoint.method === 'GET' || endpoint.readOnly)
    return inShop(store, await store.shops.first({ accountId }));
  const result = await store.transact(async (db) => inShop(db, await lockFor(endpoint, db, accountId)));
  for (const work of followUps)
    work().catch((error) => log.error(describeFault(error), 'Follow-up work failed'));
  return result;
}
