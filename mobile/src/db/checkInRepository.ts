import { isCommonSideEffect, type CheckIn } from '@halflight/core/records';
import type { DateRange } from '@halflight/core/time';
import { between, desc, sql } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './recordRepository';
import { checkIns } from './schema/entityTables';

/** Newest first. */
export function listCheckIns(database: Database): CheckIn[] {
  return database.select().from(checkIns).orderBy(desc(checkIns.id)).all();
}

export function listCheckInsInRange(database: Database, range: DateRange): CheckIn[] {
  return listRecords(database, 'checkIn', between(checkIns.id, range.startDate, range.endDate));
}

export function findFirstCheckIn(database: Database): CheckIn | null {
  return database.select().from(checkIns).orderBy(checkIns.id).limit(1).get() ?? null;
}

/** Returns the side effects that the user named, most recently used first. */
export function listCustomSideEffects(database: Database): string[] {
  const rows = database.all<{ sideEffect: string }>(sql`
    select tag.value as sideEffect from ${checkIns}, json_each(${checkIns.sideEffects}) as tag
    group by tag.value order by max(${checkIns.date}) desc
  `);
  return rows.map(({ sideEffect }) => sideEffect).filter((tag) => !isCommonSideEffect(tag));
}
