import {
  canChangeAmount,
  changeAmount,
  previewChange,
  type CreateWrites,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import { isVolumeUnit } from '@halflight/core/units';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Card } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { EquivalentMgField, FormScreen, FormTextField, useFieldSchemas } from '../forms';
import { AmountChangeWarning } from '../schedule/AmountChangeWarning';
import { ChangePreview } from '../schedule/ChangePreview';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { NEXT_DOSE_COUNT } from './NextDosesSection';
import { UnavailableChangeScreen } from './UnavailableChangeScreen';
import { useRouteDose } from './useRouteDose';

export function ChangeAmountScreen(): ReactNode {
  const { records, dose } = useRouteDose();
  const clock = useClock();
  if (!dose) return <NotFoundScreen />;
  if (!canChangeAmount(records, dose.id, clock)) {
    return <UnavailableChangeScreen change="changeAmount" protocolId={dose.protocolId} />;
  }
  return <ChangeAmountForm records={records} dose={dose} />;
}

interface ChangeAmountFormProps {
  records: ScheduleRecords;
  dose: ScheduledDose;
}

function ChangeAmountForm({ records, dose }: ChangeAmountFormProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatAmount, formatDate, formatUnit } = useFormatters();
  const { getCompound } = useCompounds();
  const { amountSchema, optionalAmountSchema } = useFieldSchemas();
  const clock = useClock();
  const saveChange = useSaveScheduleChange();

  const schema = z.object({ amount: amountSchema, equivalentMg: optionalAmountSchema });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', equivalentMg: '' },
  });
  const amounts = schema.safeParse(useWatch({ control: form.control })).data;

  function createChange(values: z.output<typeof schema>): CreateWrites {
    return (latestRecords, context) =>
      changeAmount(latestRecords, { ...values, doseId: dose.id, unit: dose.unit }, context);
  }

  return (
    <FormScreen
      title={t('changeAmount.title')}
      form={form}
      submitLabel={t('changeAmount.submit')}
      onSubmit={(values) => saveChange(createChange(values), { message: t('changeAmount.done') })}
    >
      <Card>
        <CompoundHeader
          compound={getCompound(dose.compoundId)}
          description={t('changeAmount.current', {
            amount: formatAmount(dose),
            date: formatDate(dose.date, 'weekdayMonthDay'),
          })}
        />
        <FormTextField
          control={form.control}
          name="amount"
          label={t('changeAmount.newAmount')}
          hint={t('changeAmount.hint')}
          suffix={formatUnit(dose.unit)}
          size="large"
          inputMode="decimal"
        />
        {isVolumeUnit(dose.unit) && (
          <Controller
            control={form.control}
            name="equivalentMg"
            render={({ field, fieldState }) => (
              <EquivalentMgField
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        {amounts && (
          <AmountChangeWarning entered={{ ...amounts, unit: dose.unit }} planned={dose} />
        )}
      </Card>
      <Card>
        <ChangePreview
          title={t(amounts ? 'previewTitle' : 'currentTitle')}
          records={amounts ? previewChange(records, createChange(amounts), clock) : records}
          protocolCompoundId={dose.protocolCompoundId}
          doseCount={NEXT_DOSE_COUNT}
        />
      </Card>
    </FormScreen>
  );
}
