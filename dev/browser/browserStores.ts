import type { CacheStore, TokenStore } from '@/core/device/services';

// sessionStorage is per tab, so that two tabs can be two users.
export const browserTokenStore: TokenStore = {
  getToken: async () => sessionStorage.getItem('token'),
  setToken: async (token) => sessionStorage.setItem('token', token),
  deleteToken: async () => sessionStorage.removeItem('token'),
};

export const browserCacheStore: CacheStore = {
  getItem: async (key) => sessionStorage.getItem(`cache.${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`cache.${key}`, value),
  clear: async () => {
    for (const key of Object.keys(sessionStorage))
      if (key.startsWith('cache.')) sessionStorage.removeItem(key);
  },
};
