import { vi } from 'vitest';
import { mapStorage } from '../support/tablet-parts';

/** One tablet's own copy of the app's real session, cache, polling and queue, over a disk in memory. */
export async function installApp() {
  const disk = mapStorage();
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: disk }));
  vi.doMock('@react-native-community/netinfo', () => ({}));
  vi.doMock('expo-crypto', () => ({}));
  vi.doMock('expo-secure-store', () => ({
    getItemAsync: disk.getItem,
    setItemAsync: disk.setItem,
    deleteItemAsync: async (key) => disk.held.delete(key),
  }));
  return {
    disk,
    ...(await import('@/contexts/session')),
    ...(await import('@/repositories/cache')),
    ...(await import('@/repositories/queue')),
    ...(await import('@/repositories/roster')),
    ...(await import('@/repositories/session')),
    ...(await import('@/repositories/sync')),
    ...(await import('@/services/connection')),
    ...(await import('@/services/preferences')),
  };
}

/** Runs work with this tablet's network, timers and clock in place of the real ones. */
export async function onDevice({ fetch, timers, clock }, work) {
  const real = [{ fetch: globalThis.fetch, setTimeout, clearTimeout }, Date.now];
  Object.assign(globalThis, {
    fetch,
    setTimeout: (callback) => timers.add(callback) && callback,
    clearTimeout: (callback) => timers.delete(callback),
  });
  Date.now = clock;
  try {
    return await work();
  } finally {
    Object.assign(globalThis, real[0]);
    Date.now = real[1];
  }
}
