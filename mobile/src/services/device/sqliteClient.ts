import { getRandomBytesAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { SecureStore } from '../secureStore';

const DATABASE_NAME = 'halflight.db';
/** The default directory of expo-sqlite, relative to the document directory. */
const DATABASE_DIRECTORY = 'SQLite';
const ENCRYPTION_KEY_NAME = 'databaseKey';
const ENCRYPTION_KEY_BYTES = 32;

export async function openEncryptedDatabase(secureStore: SecureStore): Promise<SQLiteDatabase> {
  const hexKey =
    (await secureStore.getItem(ENCRYPTION_KEY_NAME)) ?? (await createEncryptionKey(secureStore));
  const client = openDatabaseSync(DATABASE_NAME);
  client.execSync(`PRAGMA key = "x'${hexKey}'"`);
  // SQLite without SQLCipher ignores PRAGMA key and would store the diary unencrypted.
  if (client.getFirstSync('PRAGMA cipher_version') === null) {
    throw new Error('PRAGMA cipher_version returned no row; build expo-sqlite with useSQLCipher');
  }
  client.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON; PRAGMA busy_timeout = 5000',
  );
  return client;
}

async function createEncryptionKey(secureStore: SecureStore): Promise<string> {
  // A file restored from a device backup is unreadable without its key. Sync restores its records.
  for (const suffix of ['', '-wal', '-shm']) {
    const file = new File(Paths.document, DATABASE_DIRECTORY, DATABASE_NAME + suffix);
    if (file.exists) file.delete();
  }
  const bytes = await getRandomBytesAsync(ENCRYPTION_KEY_BYTES);
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStore.setItem(ENCRYPTION_KEY_NAME, hexKey);
  return hexKey;
}
