import { randomUUID } from 'node:crypto';
import { newToken, sha256 } from '@/api/secrets';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { toCall } from '@/domain/endpoints/endpoint';
import { membersApi } from '@/domain/endpoints/members';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { applyToBooking, applyToLedger, applyToSales, memberIdOf } from '@/domain/ledger';
import { upsert } from '@/domain/lists';
import { offsetAfter } from '@/services/clock-offset';
import { createHttp } from '@/services/http';
import { createQueue, pendingChanges } from '@/services/queue';
import { fetchFrom, mapStorage } from '../support/tablet-parts';
import { chooseTap } from './staff-member';

const FAULTS = ['request lost', 'reply lost', 'repeated', '5xx', '5xx after commit', '401', 'login page'];

/** The real queue, HTTP client and till logic, on a bad network, a bad disk and a bad clock. */
export async function simulatedTablet({ world, shop, random, tally, taken, newKey }, staffId) {
  const storage = mapStorage();
  const known = { members: [], diary: [], sales: [] };
  const confirmed = [];
  const { accountId } = await world.deps.store.shops.first({ id: shop.id });
  let [healthy, offline, skew, offset, clockChecked] = [true, false, 0, 0, false];
  let token, queue;

  const ownClock = () => Date.parse(world.clock()) + skew;

  async function reachServer(url, init) {
    const response = await fetchFrom(world.app)(url, init);
    const key = init.headers['idempotency-key'];
    if (key && response.ok && !taken.has(key))
      taken.set(key, {
        takenAt: Date.parse(world.clock()),
        flagged: (await response.clone().json()).purchase?.needsCheck,
      });
    return response;
  }

  async function fetch(url, init) {
    const fault = healthy ? null : offline ? 'request lost' : random.chance(0.35) && random.pick(FAULTS);
    if (fault) tally(fault);
    if (fault === 'login page')
      return new Response('<form>Accept the terms</form>', { status: random.pick([200, 403]) });
    if (fault === '401') await world.deps.signIn.signOut(token);
    if (['reply lost', 'repeated', '5xx after commit'].includes(fault)) await reachServer(url, init);
    if (fault === 'request lost' || fault === 'reply lost') throw new TypeError('Network request failed');
    if (fault && fault.startsWith('5xx'))
      return Response.json({}, { status: 500, headers: { 'x-server-time': world.clock() } });
    return reachServer(url, init);
  }

  const listen = () => (serverTime) => {
    if (!serverTime) return;
    offset = offsetAfter(offset, {
      sentAt: ownClock(),
      heardAt: ownClock(),
      serverTime: Date.parse(serverTime),
    });
    clockChecked = true;
  };
  const http = createHttp({ serverUrl: '', fetch, listen });

  storage.beforeWrite = () => {
    if (healthy || !random.chance(0.08)) return;
    tally('storage write failed');
    throw new Error('Disk error');
  };

  function cacheReply({ member, booking, purchase }) {
    known.members = upsert(known.members, member);
    known.diary = known.diary.map((entry) => (entry.id === booking?.id ? { ...entry, ...booking } : entry));
    if (purchase) known.sales = upsert(known.sales, purchase);
  }

  async function restart() {
    queue?.stop();
    token = newToken();
    await world.deps.store.sessions.insert({
      id: randomUUID(),
      accountId,
      tokenHash: sha256(token),
      lastUsedAt: world.clock(),
    });
    if (random.chance(0.5)) [skew, clockChecked] = [(random.below(25) - 12) * 3_600_000, false];
    queue = createQueue({
      shopId: shop.id,
      storage,
      cacheReply,
      send: ({ call, key }) => http(call, { token, key, staffId }),
      whenPersisted: async () => undefined,
    });
    await queue.load();
  }

  async function poll() {
    const query = { date: shop.today() };
    for (const [name, call] of Object.entries({
      members: toCall(membersApi.changes),
      diary: toCall(diaryApi.day, { query }),
      sales: toCall(salesApi.day, { query }),
      services: toCall(servicesApi.list),
      shop: toCall(shopApi.get),
    })) {
      known[name] = await http(call, { token }).then(
        (reply) => reply.items ?? reply,
        () => known[name],
      );
    }
  }

  function choose(meta) {
    const changes = pendingChanges(queue.state.getState().items);
    const service = ({ id }) => known.services.find((each) => each.id === id);
    return chooseTap(
      {
        random,
        shop: known.shop,
        items: { bath: service(shop.bath), groom: service(shop.groom), food: shop.food },
        diary: known.diary.map((entry) => changes.reduce(applyToBooking, entry)),
        sales: applyToSales(known.sales, changes),
        memberOf: (id) =>
          changes
            .filter((change) => memberIdOf(change) === id)
            .reduce(
              applyToLedger,
              known.members.find((member) => member.id === id),
            ),
      },
      meta,
    );
  }

  async function tapOnce() {
    const at = ownClock() + offset;
    const [tap, meant] = choose({ key: newKey(), staffId, at: new Date(at).toISOString() });
    const clockError = clockChecked ? at - Date.parse(world.clock()) : 0;
    await queue.add([tap]).then(
      () => confirmed.push({ ...meant, key: tap.key, at, clockError }),
      () => tally('taps refused at the screen'),
    );
  }

  await restart();
  await poll();
  healthy = false;

  return {
    confirmed,
    async step() {
      const roll = random.below(100);
      if (roll < 62) await tapOnce();
      else if (roll < 72) await poll();
      else if (roll < 82) offline = !offline && random.chance(0.7);
      else await restart().then(() => tally('restarts'));
      await queue.run();
    },
    /** Heals the network and answers with what is left on the tablet. */
    async heal() {
      healthy = true;
      await restart();
      await queue.run();
      queue.stop();
      return queue.state.getState().items;
    },
  };
}
