import { VAULT_KEYS } from '@/store/account';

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

export function aVault(account?: { id: string; token: string }) {
  const vault = aStore();
  const credentials = account && { token: account.token, userId: account.id };
  if (credentials) vault.values.set(VAULT_KEYS.credentials, JSON.stringify(credentials));
  return vault;
}
