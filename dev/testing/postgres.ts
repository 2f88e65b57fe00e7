import { randomBytes } from 'node:crypto';
import { databaseUrlSchema, parseEnvironment } from '@halflight/server/config';
import { runWithDatabase } from '@halflight/server/db/database';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/halflight';
/** Exists on every server, so it can be used while creating or dropping another database. */
const MAINTENANCE_DATABASE_NAME = 'postgres';

const variablesSchema = z.object({ DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL) });

export interface TestDatabase {
  url: string;
  /** Terminates every connection to this database, as a PostgreSQL restart would. */
  terminateConnections: () => Promise<void>;
  drop: () => Promise<void>;
}

function getDatabaseUrl(): string {
  return parseEnvironment(variablesSchema, process.env).DATABASE_URL;
}

/** Rejects with one message that names DATABASE_URL if PostgreSQL is unreachable or refuses the login. */
export async function checkPostgres(): Promise<void> {
  await runMaintenanceQuery(sql`select 1`);
}

/** Creates the database that DATABASE_URL names unless it exists. Returns DATABASE_URL. */
export async function createDevDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (name === '') {
    throw new Error('DATABASE_URL must end with a database name, such as /halflight');
  }

  const rowCount = await runMaintenanceQuery(sql`select from pg_database where datname = ${name}`);
  if (rowCount === 0) await createDatabase(name);
  return databaseUrl;
}

/** Creates an empty database with a unique name on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `halflight_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  return {
    url: buildDatabaseUrl(name),
    async terminateConnections() {
      await runMaintenanceQuery(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`,
      );
    },
    async drop() {
      await runMaintenanceQuery(sql`drop database if exists ${sql.identifier(name)} with (force)`);
    },
  };
}

/** The encoding is explicit because a server installed without a locale defaults to SQL_ASCII. */
async function createDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8' locale 'C'`,
  );
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns the number of result rows. */
async function runMaintenanceQuery(query: SQL): Promise<number> {
  const maintenanceUrl = buildDatabaseUrl(MAINTENANCE_DATABASE_NAME);
  const { rows } = await runWithDatabase(maintenanceUrl, (database) => database.execute(query));
  return rows.length;
}
