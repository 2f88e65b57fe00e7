import { createMemorySecureStore } from '@halflight/dev/mobile/standIns/secureStore';
import { File } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import { openEncryptedDatabase } from '../sqliteClient';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (count) => new Uint8Array(count).fill(10),
}));

let client;
let deletedFileNames;
let secureStore;

beforeEach(() => {
  client = { execSync: jest.fn(), getFirstSync: () => ({ cipher_version: '4.7.0' }) };
  deletedFileNames = [];
  secureStore = createMemorySecureStore();
  openDatabaseSync.mockReturnValue(client);
  File.mockImplementation((...segments) => ({
    exists: true,
    delete: () => deletedFileNames.push(segments.at(-1)),
  }));
});

describe('openEncryptedDatabase', () => {
  it('sets a 256-bit key before any other statement', async () => {
    await openEncryptedDatabase(secureStore);

    expect(client.execSync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${'0a'.repeat(32)}'"`);
  });

  it('replaces a database whose key is gone', async () => {
    await openEncryptedDatabase(secureStore);

    expect(deletedFileNames).toEqual(['halflight.db', 'halflight.db-wal', 'halflight.db-shm']);
  });

  it('keeps a database whose key is stored', async () => {
    await secureStore.setItem('databaseKey', 'ff');

    await openEncryptedDatabase(secureStore);

    expect(deletedFileNames).toEqual([]);
  });

  it('keeps the database when the secure store is unavailable', async () => {
    secureStore.getItem = () => Promise.reject(new Error('Keychain is locked'));

    await expect(openEncryptedDatabase(secureStore)).rejects.toThrow('Keychain is locked');
    expect(deletedFileNames).toEqual([]);
  });

  it('refuses a build without SQLCipher', async () => {
    client.getFirstSync = () => null;

    await expect(openEncryptedDatabase(secureStore)).rejects.toThrow('useSQLCipher');
  });
});
