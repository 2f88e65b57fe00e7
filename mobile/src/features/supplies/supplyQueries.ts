import type { Inventory } from '@halflight/core/supplies';
import type { Database } from '../../db/database';
import { INVENTORY_TABLE_NAMES, listInventories } from '../../db/inventoryRepository';
import { SUPPLY_TABLE_NAMES } from '../../db/supplyRepository';
import { useClock, useDatabaseQuery } from '../../runtime';

export function useInventoriesQuery(): Inventory[] {
  const clock = useClock();
  return useDatabaseQuery({
    queryKey: ['inventories', clock],
    tableNames: INVENTORY_TABLE_NAMES,
    read: (database) => listInventories(database, clock),
  });
}

/** Runs `read` again when a supply or a log changes. */
export function useSupplyQuery<Result>(
  queryKey: readonly unknown[],
  read: (database: Database) => Result,
): Result {
  return useDatabaseQuery({ queryKey, tableNames: SUPPLY_TABLE_NAMES, read });
}
