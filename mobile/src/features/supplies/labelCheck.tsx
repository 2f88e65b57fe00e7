import type { Supply } from '@halflight/core/records';
import { findLabelCheck, type LabelCheck } from '@halflight/core/supplies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readPlanRecords, SCHEDULE_TABLE_NAMES } from '../../db/scheduleRepository';
import { Banner, useConfirmation } from '../../design';
import { useDatabaseQuery, useFormatters, useRuntime } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';

/** Returns a function that asks about each opened vial whose plan is in mL or units. */
export function useLabelCheckPrompt(): (openedSupplies: readonly Supply[]) => Promise<void> {
  const { t } = useTranslation('supplies');
  const { database } = useRuntime().store;
  const requestConfirmation = useConfirmation();
  const describeCheck = useLabelCheckText();

  return async (openedSupplies) => {
    for (const supply of openedSupplies) {
      const check = findLabelCheck(supply, readPlanRecords(database));
      if (!check) continue;
      const isPlanRequested = await requestConfirmation({
        ...describeCheck(supply, check),
        confirmLabel: t('labelCheck.viewPlan'),
        cancelLabel: t('labelCheck.dismiss'),
      });
      if (isPlanRequested) router.push(`/protocols/${check.protocolId}`);
    }
  };
}

/** The same request inside a form, for a supply that saving will open. */
export function LabelCheckBanner({ supply }: { supply: Supply }): ReactNode {
  const describeCheck = useLabelCheckText();
  const check = useDatabaseQuery({
    queryKey: ['labelCheck', supply],
    tableNames: SCHEDULE_TABLE_NAMES,
    read: (database) => findLabelCheck(supply, readPlanRecords(database)),
  });
  return check && <Banner {...describeCheck(supply, check)} />;
}

function useLabelCheckText(): (
  supply: Supply,
  check: LabelCheck,
) => { title: string; message: string } {
  const { t } = useTranslation('supplies');
  const { formatUnit } = useFormatters();
  const { getCompound } = useCompounds();
  return ({ compoundId }, { unit }) => ({
    title: t('labelCheck.title'),
    message: t('labelCheck.message', {
      compound: getCompound(compoundId).name,
      unit: formatUnit(unit),
    }),
  });
}
