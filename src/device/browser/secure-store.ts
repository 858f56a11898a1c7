import {createStore, del, get, set} from 'idb-keyval';
import type {SecureStore} from '../core-device';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  cipher: ArrayBuffer;
}

const name = 'AES-GCM';
const vault = createStore('linefolio-secrets', 'secrets');

/** Encrypted under a key that the browser lets this site use but never read. */
const sealedStore: SecureStore = {
  async get(label) {
    const sealed = await get<Sealed>(label, vault);
    if (!sealed) {
      return undefined;
    }
    const {key, iv, cipher} = sealed;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({name, iv}, key, cipher),
    );
  },

  async set(label, secret) {
    const key = await crypto.subtle.generateKey({name, length: 256}, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(secret);
    const cipher = await crypto.subtle.encrypt({name, iv}, key, plain);
    await set(label, {key, iv, cipher} satisfies Sealed, vault);
  },

  remove: label => del(label, vault),
};

/** Without HTTPS a browser will not encrypt, so the secret lasts only as long as the tab. */
const tabStore: SecureStore = {
  get: async label => sessionStorage.getItem(label) ?? undefined,
  set: async (label, secret) => sessionStorage.setItem(label, secret),
  remove: async label => sessionStorage.removeItem(label),
};

export const secureStore: SecureStore = isSecureContext
  ? sealedStore
  : tabStore;
