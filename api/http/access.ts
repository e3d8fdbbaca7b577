import type { FastifyReply, FastifyRequest } from 'fastify';
import { type Access, type Endpoint, isWrite } from '@/domain/endpoints/endpoint';
import { forbidden, Refusal } from '@/domain/refusal';
import { id } from '@/domain/schemas/fields';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import type { CardRecord } from '../members/queries';
import { sha256 } from '../secrets';
import type { ServerDeps } from '../server-deps';
import { found, type ShopContext, shopContext } from '../shop-context';
import { type Db, type Rows, together, type Transaction } from '../store';
import { keyOf, writeContextFor } from './idempotency';
import type { Caller, CounterCaller, Route, StaffCaller } from './route';

export const cardMoved = (status: number) =>
  new Refusal(status, 'card_moved', 'This card has moved to another phone.');
const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

/** The cards that a member's token opens. */
export async function cardsWithToken(db: Db, token: string | null) {
  const cards = token ? await db.cardsOf(sha256(token)) : [];
  if (cards.length === 0) throw signedOut();
  if (cards.every(({ card }) => card.moved)) throw cardMoved(401);
  return cards;
}

export type Identity = {
  token: string | null;
  cards?: CardRecord[];
  accountId?: string;
  bodyHash?: string;
};

/** Checks the token, before any body is read. */
export async function identify(
  { store, signIn }: ServerDeps,
  access: Access,
  request: FastifyRequest,
): Promise<Identity> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
  if (access === 'public') return { token };
  if (access === 'member') return { token, cards: await cardsWithToken(store, token) };
  const accountId = token && (await signIn.accountOf(token));
  if (!accountId) throw signedOut();
  return { token, accountId };
}

function namedStaff(db: Db, request: FastifyRequest) {
  const staffId = id.safeParse(request.headers['x-staff-id']).data;
  return staffId ? db.staff.first({ id: staffId }) : undefined;
}

function actingStaff({ shop }: ShopContext, access: Role | 'queued', named?: Rows['staff']) {
  const staff = named?.shopId === shop.id && named;
  if (staff && access === 'queued') return staff;
  if (!staff || !staff.active || access === 'queued') throw forbidden('no_staff', 'Enter a staff PIN first.');
  if (!mayActAs(staff.role, access))
    throw forbidden(
      'wrong_role',
      access === 'owner' ? 'Only the owner can do this.' : 'Only the owner or a clinician can do this.',
    );
  return staff;
}

const SETUP_PATHS = /^\/(shop|staff|services|products|offers|blocks|imports|members\/:id\/(merge|erase))/;

/** Locks the shop for a write. After one of these rare ones, tablets read all that they keep again. */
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
  const caller: Caller = {
    ...identity,
    deps,
    now: clock(),
    reply,
    log,
    writeIn: writeContextFor(request, identity),
  };
  if (identity.cards?.[0] && isWrite(endpoint))
    await reply.server.limits.memberWrites.count(identity.cards[0].card.tokenHash);
  if (access === 'public' || access === 'member' || access === 'account') return handle(caller, request);

  const batch: CounterCaller['batch'] = (work) =>
    store.transact(async (db) => {
      const shop = found(await lockFor(endpoint, db, accountId), 'Shop');
      return work(caller.writeIn(shopContext(db, shop, clock())));
    }, accountId);

  const inShop = async (db: Db, reading: Promise<Rows['shops'] | undefined>) => {
    const [shop, staff] = await together([
      reading,
      access === 'counter' ? undefined : namedStaff(db, request),
    ]);
    if (!shop) throw new Refusal(404, 'no_shop', 'Set up your shop first.');
    const context = shopContext(db, shop, clock());
    const counterCaller: CounterCaller = { ...caller, ...context, batch };
    if (access === 'counter') return handle(counterCaller, request);
    const staffCaller: StaffCaller = {
      ...counterCaller,
      ...caller.writeIn(context),
      key: keyOf(request),
      staff: actingStaff(context, access, staff),
    };
    return handle(staffCaller, request);
  };

  if (access === 'counter' || !isWrite(endpoint) || endpoint.inBatches)
    return inShop(store, store.shops.first({ accountId }));
  return store.transact((db) => inShop(db, lockFor(endpoint, db, accountId)), accountId);
}
