import { createIntegerSchema } from '@halflight/core/records';
import { SUPPLY_COUNT_BOUNDS } from '@halflight/core/supplies';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findLatestSupply } from '../../db/supplyRepository';
import { Card, SwitchRow } from '../../design';
import { useRuntime, useSaveRecords, useServices, useToday } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { FormScreen, FormTextField } from '../forms';
import { useLabelCheckPrompt } from './labelCheck';
import { listEarlierLogs, prepareNewSupplies } from './newSupplies';
import { SupplyDatesCard } from './SupplyDatesCard';
import {
  useSupplyForm,
  type SupplyFormControl,
  type SupplyFormValues,
  type ValidSupplyForm,
} from './supplyForm';
import { CompoundField, KindAndAmountFields, LotAndNoteCard } from './SupplyFormFields';
import { useSupplyQuery } from './supplyQueries';

/** Labels use the singular while the typed count is invalid. */
const labelCountSchema = createIntegerSchema(SUPPLY_COUNT_BOUNDS).catch(1);

export function NewSupplyScreen(): ReactNode {
  const { t } = useTranslation('supplies');
  const { store, environment } = useRuntime();
  const { createId } = useServices();
  const saveRecords = useSaveRecords();
  const promptLabelCheck = useLabelCheckPrompt();
  const form = useSupplyForm(useInitialValues());
  const { control } = form;
  const supplyCount = labelCountSchema.parse(Number(useWatch({ control, name: 'supplyCount' })));

  function saveSupplies(values: ValidSupplyForm): boolean {
    const context = { clock: environment.readClock(), createId };
    const { writes, openedSupplies } = prepareNewSupplies(store.database, values, context);
    const message = t('form.added', { count: values.supplyCount });
    const isSaved = saveRecords(writes, { message, isUndoable: true });
    if (isSaved) void promptLabelCheck(openedSupplies);
    return isSaved;
  }

  return (
    <FormScreen
      title={t('form.addTitle')}
      form={form}
      submitLabel={t('form.save', { count: supplyCount })}
      onSubmit={saveSupplies}
    >
      <Card>
        <CompoundField control={control} />
        <KindAndAmountFields control={control} />
        <FormTextField
          control={control}
          name="supplyCount"
          label={t('form.count')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
      <SupplyDatesCard control={control} supplyCount={supplyCount}>
        <EarlierLogsSwitch control={control} />
      </SupplyDatesCard>
      <LotAndNoteCard control={control} />
    </FormScreen>
  );
}

/** The amount is never pre-filled, because the new label can differ from the previous one. */
function useInitialValues(): Partial<SupplyFormValues> {
  const params = useLocalSearchParams<{ compoundId?: string }>();
  const { compoundsById, usedCompoundIds } = useCompounds();
  const onlyCompoundId = usedCompoundIds.length === 1 ? usedCompoundIds[0] : undefined;
  const compound = compoundsById.get(params.compoundId ?? onlyCompoundId ?? '') ?? null;
  const latestSupply = useSupplyQuery(
    ['latestSupply', compound?.id],
    (database) => compound && findLatestSupply(database, compound.id),
  );
  return latestSupply
    ? { compound, kind: latestSupply.kind, unit: latestSupply.unit }
    : { compound };
}

function EarlierLogsSwitch({ control }: { control: SupplyFormControl }): ReactNode {
  const { t } = useTranslation('supplies');
  const today = useToday();
  const [compound, openedDate] = useWatch({ control, name: ['compound', 'openedDate'] });
  const { value, onChange } = useController({ control, name: 'areEarlierLogsIncluded' }).field;
  const count = useSupplyQuery(['earlierLogCount', compound?.id, openedDate, today], (database) =>
    compound ? listEarlierLogs(database, { compoundId: compound.id, openedDate }, today).length : 0,
  );
  if (count === 0) return null;
  return <SwitchRow title={t('form.earlierLogs', { count })} value={value} onChange={onChange} />;
}
