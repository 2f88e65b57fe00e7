import { createUpsert, type DoseLog } from '@halflight/core/records';
import type { WriteContext } from '@halflight/core/schedule';
import { createSupplies, type SupplyChange, type SupplyDraft } from '@halflight/core/supplies';
import { getToday, type LocalDate } from '@halflight/core/time';
import { getCompoundsById } from '../../db/compoundRepository';
import type { Database } from '../../db/database';
import { listLogsWithoutSupply } from '../../db/supplyRepository';
import type { ValidSupplyForm } from './supplyForm';

/** Returns the logs that can have come from a supply that was opened before it was added. */
export function listEarlierLogs(
  database: Database,
  { compoundId, openedDate }: Pick<SupplyDraft, 'compoundId' | 'openedDate'>,
  today: LocalDate,
): DoseLog[] {
  if (openedDate === null) return [];
  return listLogsWithoutSupply(database, compoundId, { startDate: openedDate, endDate: today });
}

export function prepareNewSupplies(
  database: Database,
  { draft, compound, supplyCount, areEarlierLogsIncluded }: ValidSupplyForm,
  context: WriteContext,
): SupplyChange {
  const supplies = createSupplies(draft, supplyCount, context);
  const newCompounds = getCompoundsById(database).has(compound.id) ? [] : [compound];
  const earlierLogs = areEarlierLogsIncluded
    ? listEarlierLogs(database, draft, getToday(context.clock))
    : [];
  return {
    writes: [
      ...newCompounds.map((newCompound) => createUpsert('compound', newCompound)),
      ...supplies.map((supply) => createUpsert('supply', supply)),
      ...earlierLogs.map((log) => createUpsert('doseLog', { ...log, supplyId: supplies[0].id })),
    ],
    openedSupplies: supplies.filter(({ openedDate }) => openedDate !== null),
  };
}
