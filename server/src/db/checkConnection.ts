import type { Pool } from 'pg';

/** Rejects with a message that names DATABASE_URL and its address, without the password. */
export async function checkConnection(pool: Pool): Promise<void> {
  try {
    const client = await pool.connect();
    client.release();
  } catch (error) {
    const address = formatAddress(pool.options.connectionString ?? '');
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${describeFailure(error)}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address and login.',
    );
  }
}

function formatAddress(databaseUrl: string): string {
  const { username, host, searchParams } = new URL(databaseUrl);
  // The `host` parameter names the directory of a Unix socket.
  const address = searchParams.get('host') ?? host;
  return username === '' ? address : `${username}@${address}`;
}

/** Node reports a host with several addresses as an AggregateError that has no message. */
function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
