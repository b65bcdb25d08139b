import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {Secret} from '@/services';
import {Refusal} from '@i18n/refusal';

/** All that the library says when Android has lost the key that a value was sealed with. */
const SEAL_BROKEN = 'Authentication tag verification failed';

/** It never leaves this phone, and reading it asks for no fingerprint. */
function secret(name: string, whenLost: () => null): Secret {
  const service = `com.jamabaki.app.${name}`;
  return {
    async read() {
      const found = await getGenericPassword({service}).catch(error => {
        if (String(error).includes(SEAL_BROKEN)) return whenLost();
        throw error;
      });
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

/** With none, the user signs in again and finds the same books. */
export const token = secret('token', () => null);

export const databaseKey = secret('database-key', () => {
  throw new Refusal('problems.keyLost');
});
