/** AsyncStorage's interface over a Map. `beforeWrite` may throw. */
export function mapStorage(entries = []) {
  const storage = {
    held: new Map(entries),
    beforeWrite: () => undefined,
    getAllKeys: async () => [...storage.held.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, storage.held.get(key) ?? null]),
    getItem: async (key) => storage.held.get(key) ?? null,
    setItem: async (key, value) => void storage.held.set(key, value),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        storage.beforeWrite('set');
        storage.held.set(key, value);
      }
    },
    async multiRemove(keys) {
      storage.beforeWrite('remove');
      for (const key of keys) storage.held.delete(key);
    },
  };
  return storage;
}

/** A fetch that reaches a server in this process. */
export const fetchFrom =
  (app) =>
  async (url, { method, headers, body }) => {
    const response = await app.inject({ url, method, headers, payload: body });
    return new Response(response.body, {
      status: response.statusCode,
      headers: { 'x-server-time': response.headers['x-server-time'] },
    });
  };
