import { groupBy, splitIntoChunks } from '@halflight/core/collections';
import {
  getDoseLogDate,
  type DiarySnapshot,
  type DoseLog,
  type Supply,
} from '@halflight/core/records';
import { buildDiary } from '../testing/diaryBuilders';
import { buildSupply } from '../testing/recordBuilders';

interface SupplyOptions extends Pick<Supply, 'compoundId' | 'kind'> {
  dosesPerSupply: number;
  /** The total of each unopened supply, in the unit of the logs. */
  unopenedAmounts: number[];
}

/** Returns `diary` with a supply for every log of the compounds in `optionsList`. */
export function addSupplies(
  diary: DiarySnapshot,
  optionsList: readonly SupplyOptions[],
): DiarySnapshot {
  const supplies: Supply[] = [];
  const supplyIdsByLogId = new Map<string, string>();

  for (const { compoundId, kind, dosesPerSupply, unopenedAmounts } of optionsList) {
    const logs = diary.doseLog.filter((log) => log.compoundId === compoundId);
    const chunks = [...groupBy(logs, ({ amount }) => amount).values()].flatMap((stageLogs) =>
      splitIntoChunks(stageLogs, dosesPerSupply),
    );

    function addSupply({ unit, takenAt }: DoseLog, fields: Partial<Supply>): string {
      const id = `${compoundId}-supply-${supplies.length}`;
      supplies.push(buildSupply({ id, compoundId, kind, unit, createdAt: takenAt, ...fields }));
      return id;
    }

    for (const chunk of chunks) {
      const lastLog = chunk.at(-1);
      if (!lastLog) continue;
      const isCurrent = chunk === chunks.at(-1);
      const isFinishedEarly = !isCurrent && chunk.length < dosesPerSupply;
      const supplyId = addSupply(lastLog, {
        totalAmount: lastLog.amount * dosesPerSupply,
        finishedDate: isFinishedEarly ? getDoseLogDate(lastLog) : null,
      });
      for (const log of chunk) supplyIdsByLogId.set(log.id, supplyId);
      if (isCurrent) unopenedAmounts.forEach((totalAmount) => addSupply(lastLog, { totalAmount }));
    }
  }

  const doseLog = diary.doseLog.map((log) => ({
    ...log,
    supplyId: supplyIdsByLogId.get(log.id) ?? null,
  }));
  return buildDiary({ ...diary, doseLog, supply: supplies });
}
