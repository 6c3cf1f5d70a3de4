const MEGABYTE = 2 ** 20;
const ANDROID_LIMITS = { row: 2 * MEGABYTE, total: 6 * MEGABYTE };

function aStore({ row = Infinity, total = Infinity } = {}) {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      const sizes = [...new Map(values).set(key, value).values()].map((text) =>
        Buffer.byteLength(text),
      );
      if (Math.max(...sizes) > row || sizes.reduce((sum, size) => sum + size) > total) {
        throw new Error(`${key} does not fit in Android's AsyncStorage.`);
      }
      values.set(key, value);
    },
  };
}

/** In memory. The small store refuses what Android's would. */
export function aStorage() {
  return { small: aStore(ANDROID_LIMITS), large: aStore() };
}

export function aVault(secret: string | null) {
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  };
}
