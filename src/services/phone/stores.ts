import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { Keystore, Storage } from '..';

const database = createAsyncStorage('towline');

export const storage: Storage = {
  get: (key) => database.getItem(key),
  setMany: (entries) => database.setMany(entries),
};

const entry = (id: string) => ({ service: `towline.${id}` });

export const keystore: Keystore = {
  async get(id) {
    const found = await Keychain.getGenericPassword(entry(id));
    return found ? found.password : null;
  },
  async set(id, secret) {
    // Computers reconnect while the phone is locked, so the key must not ask for authentication.
    const options = { ...entry(id), storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await Keychain.setGenericPassword(id, secret, options)))
      throw new Error('The keychain refused.');
  },
  async delete(id) {
    await Keychain.resetGenericPassword(entry(id));
  },
};
