import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { newToken, sha256 } from '@/api/secrets';
import { applyToBooking, applyToLedger, applyToSales, memberIdOf } from '@/domain/ledger';
import { pendingChanges } from '@/services/queue';
import { fetchFrom } from '../support/tablet-parts';
import { onDevice } from './device';
import { chooseTap } from './staff-member';

const FAULTS = ['request lost', 'reply lost', 'repeated', '5xx', '5xx after commit', 'login page'];

/** An installed app on a bad network, a bad disk and a bad clock. */
export async function simulatedTablet({ world, shop, random, tally, taken, newKey }, app, staffId) {
  const { disk, cache } = app;
  const confirmed = [];
  const timers = new Set();
  const { accountId } = await world.deps.store.shops.first({ id: shop.id });
  let [healthy, offline, powered, skew, clockChecked, inFlight] = [true, false, true, 0, false, 0];
  let queue, stopSyncing;
  const token = () => app.useSession.getState().token;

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

  async function overBadLine(url, init) {
    const fault = healthy
      ? null
      : offline
        ? 'request lost'
        : random.chance(0.01)
          ? '401'
          : random.chance(0.3) && random.pick(FAULTS);
    if (fault) tally(fault);
    if (fault === 'login page')
      return new Response('<form>Accept the terms</form>', { status: random.pick([200, 403]) });
    if (fault === '401') await world.deps.signIn.signOut(token() ?? '');
    if (['reply lost', 'repeated', '5xx after commit'].includes(fault)) await reachServer(url, init);
    if (fault === 'request lost' || fault === 'reply lost') throw new TypeError('Network request failed');
    clockChecked = true;
    if (fault && fault.startsWith('5xx'))
      return Response.json({}, { status: 500, headers: { 'x-server-time': world.clock() } });
    return reachServer(url, init);
  }

  const device = {
    timers,
    clock: () => Date.parse(world.clock()) + skew,
    fetch(url, init) {
      if (!powered) return Promise.reject(new TypeError('The tablet is off'));
      inFlight++;
      return overBadLine(url, init).finally(() => inFlight--);
    },
  };
  disk.beforeWrite = () => {
    if (powered && (healthy || !random.chance(0.08))) return;
    if (powered) tally('storage write failed');
    throw new Error('Disk error');
  };

  async function settle() {
    do await nextTurn();
    while (inFlight > 0 || cache.isFetching() > 0);
  }
  async function fireTimers() {
    const due = [...timers];
    timers.clear();
    for (const callback of due) callback();
    await settle();
  }

  async function restart() {
    queue?.stop();
    stopSyncing?.();
    // Whatever was still waiting to be written is lost with the power.
    powered = false;
    await fireTimers();
    cache.clear();
    powered = true;

    if (random.chance(0.5)) [skew, clockChecked] = [(random.below(25) - 12) * 3_600_000, false];
    await app.restoreSession();
    if (!token()) {
      await app.changeSession(newToken()).catch(() => undefined);
      await world.deps.store.sessions.insert({
        id: randomUUID(),
        accountId,
        tokenHash: sha256(token()),
        lastUsedAt: world.clock(),
      });
    }
    stopSyncing = app.keepInSync(shop.today());
    queue = app.openQueue(shop.id, token());
    await queue.load();
    await settle();
  }

  const poll = () => cache.refetchQueries(app.rosterQuery).then(settle);

  /** What the screens would show, or nothing while the counter cannot open. */
  function onScreen() {
    const [held, services, diary, sales] = [
      ['shop'],
      ['services'],
      ['diary', shop.today()],
      ['sales', shop.today()],
    ].map((key) => cache.getQueryData(key));
    if (!held || !services || !diary || app.cachedMembers().length < 2) return undefined;
    const changes = pendingChanges(queue.state.getState().items);
    const service = ({ id }) => services.find((each) => each.id === id);
    return {
      shop: held,
      items: { bath: service(shop.bath), groom: service(shop.groom), food: shop.food },
      diary: diary.map((entry) => changes.reduce(applyToBooking, entry)),
      sales: applyToSales(sales ?? [], changes),
      memberOf: (id) =>
        changes
          .filter((change) => memberIdOf(change) === id)
          .reduce(
            applyToLedger,
            app.cachedMembers().find((member) => member.id === id),
          ),
    };
  }

  async function tapOnce(screen) {
    const at = Date.parse(app.now());
    const [write, meant] = chooseTap({ random, ...screen }, { key: newKey(), staffId, at: app.now() });
    const clockError = clockChecked ? at - Date.parse(world.clock()) : 0;
    await queue.add([write]).then(
      () => confirmed.push({ ...meant, key: write.key, at, clockError }),
      () => tally('taps refused at the screen'),
    );
  }

  disk.held.clear();
  app.usePreferences.setState(app.usePreferences.getInitialState());
  await onDevice(device, () => restart().then(poll));
  healthy = false;

  return {
    confirmed,
    step: () =>
      onDevice(device, async () => {
        const [roll, screen] = [random.below(100), onScreen()];
        if (roll < 8 || !token()) await restart().then(() => tally('restarts'));
        else if (roll < 18) offline = !offline && random.chance(0.6);
        else if (roll < 28) await fireTimers();
        else if (roll < 40 || !screen) await poll();
        else await tapOnce(screen);
        // A poll that crosses a write is what could put an old list back.
        await Promise.all([queue.run(), random.chance(0.1) && poll()]);
        await settle();
      }),
    /** Heals the network and answers with what is left on the tablet. */
    heal: () =>
      onDevice(device, async () => {
        healthy = true;
        if (!token() || random.chance(0.5)) await restart();
        await queue.run();
        await settle();
        return queue.state.getState().items;
      }),
    /** Answers with what the screens show once the polls have caught up, and switches off. */
    finish: () =>
      onDevice(device, async () => {
        await poll().then(poll);
        const screen = onScreen();
        queue.stop();
        stopSyncing();
        await fireTimers();
        return screen;
      }),
  };
}
