import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Secret} from '@/services';

/** It never leaves this phone, and reading it asks for no fingerprint. */
function secret(name: string): Secret {
  const service = `com.jamabaki.app.${name}`;
  return {
    async read() {
      const found = await getGenericPassword({service});
      return found ? found.password : null;
    },
    async write(value) {
      const written = await setGenericPassword(name, value, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!written) throw new Error(`The keychain did not keep the ${name}`);
    },
    async clear() {
      await resetGenericPassword({service});
    },
  };
}

export const token = secret('token');
export const databaseKey = secret('database-key');
