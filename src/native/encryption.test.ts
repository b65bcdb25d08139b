import {sqliteFile} from '@dev/sqliteFile';
import {findOrMakeKey, unlock} from './encryption';

const OLD_KEY = 'ab'.repeat(32);
const NEW_KEY = '07'.repeat(32);

function secretHolding(value) {
  return {
    read: async () => value,
    write: async next => void (value = next),
    clear: async () => void (value = null),
  };
}

function phoneWith({key = null, token = null, files = []}) {
  const phone = {
    files,
    filesAside: [],
    databaseKey: secretHolding(key),
    token: secretHolding(token),
    randomBytes: count => new Uint8Array(count).fill(7),
    hasDatabases: () => phone.files.length > 0,
    setDatabasesAside: () => phone.filesAside.push(...phone.files.splice(0)),
  };
  return phone;
}

test('the first run makes a 256-bit key and keeps it', async () => {
  const phone = phoneWith({});

  expect(await findOrMakeKey(phone)).toBe(NEW_KEY);
  expect(await phone.databaseKey.read()).toBe(NEW_KEY);
});

test('a later run finds the same key, books and sign-in', async () => {
  const phone = phoneWith({key: OLD_KEY, token: 'owner', files: ['phone.db']});

  expect(await findOrMakeKey(phone)).toBe(OLD_KEY);
  expect(phone.files).toEqual(['phone.db']);
  expect(await phone.token.read()).toBe('owner');
});

test('a keychain that fails to read once costs the shop nothing', async () => {
  const phone = phoneWith({key: OLD_KEY, files: ['phone.db']});
  const locked = {
    ...phone.databaseKey,
    read: () => Promise.reject(new Error('Locked')),
  };

  await expect(findOrMakeKey({...phone, databaseKey: locked})).rejects.toThrow(
    'Locked',
  );

  expect(await findOrMakeKey(phone)).toBe(OLD_KEY);
  expect(phone.files).toEqual(['phone.db']);
});

test('no books are written with a key that the keychain did not keep', async () => {
  const phone = phoneWith({});
  phone.databaseKey.write = () => Promise.reject(new Error('Not kept'));

  await expect(findOrMakeKey(phone)).rejects.toThrow('Not kept');
});

test('a reinstall on an iPhone forgets who was signed in', async () => {
  const phone = phoneWith({key: OLD_KEY, token: 'owner'});

  await findOrMakeKey(phone);

  expect(await phone.token.read()).toBeNull();
});

test('books that arrive without their key are set aside, so the app can start', async () => {
  const phone = phoneWith({files: ['phone.db']});

  expect(await findOrMakeKey(phone)).toBe(NEW_KEY);
  expect(phone.filesAside).toEqual(['phone.db']);
});

test('a build with plain SQLite refuses to keep books', async () => {
  await expect(unlock(sqliteFile(':memory:'), OLD_KEY)).rejects.toThrow(
    'no SQLCipher',
  );
});
