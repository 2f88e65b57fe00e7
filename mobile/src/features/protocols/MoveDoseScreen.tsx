import {
  getMoveRange,
  moveDose,
  previewChange,
  type CreateWrites,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isDateInRange,
  joinDateTime,
  type DateRange,
} from '@halflight/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { announceMessage, Card, Column, FieldError, IconButton, Row, Text } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { DateField, FormScreen } from '../forms';
import { ChangePreview } from '../schedule/ChangePreview';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { UnavailableChangeScreen } from './UnavailableChangeScreen';
import { useRouteDose } from './useRouteDose';

export function MoveDoseScreen(): ReactNode {
  const { records, dose } = useRouteDose();
  const clock = useClock();
  if (!dose) return <NotFoundScreen />;
  const range = getMoveRange(records, dose.id, clock);
  if (!range) return <UnavailableChangeScreen change="move" protocolId={dose.protocolId} />;
  return <MoveDoseForm records={records} dose={dose} range={range} />;
}

interface MoveDoseFormProps {
  records: ScheduleRecords;
  dose: ScheduledDose;
  range: DateRange;
}

function MoveDoseForm({ records, dose, range }: MoveDoseFormProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatDate, formatDayAndTime } = useFormatters();
  const { getCompound } = useCompounds();
  const clock = useClock();
  const saveChange = useSaveScheduleChange();
  const { startDate, endDate } = range;

  const dateSchema = z
    .string()
    .refine((value) => value !== dose.date, t('move.dateRequired'))
    .refine(
      (value) => isDateInRange(value, range),
      t('move.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) }),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ date: dateSchema })),
    defaultValues: { date: dose.date },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const date = field.value;

  const createWrites: CreateWrites = (latestRecords, context) =>
    moveDose(latestRecords, { doseId: dose.id, date }, context);
  const isMoved = date !== dose.date && isDateInRange(date, range);

  function stepDate(dayCount: number): void {
    const steppedDate = getEarlierDate(endDate, getLaterDate(startDate, addDays(date, dayCount)));
    field.onChange(steppedDate);
    announceMessage(formatDate(steppedDate, 'long'));
  }

  return (
    <FormScreen
      title={t('move.title')}
      form={form}
      submitLabel={t('move.submit')}
      onSubmit={() => saveChange(createWrites, { message: t('move.done') })}
    >
      <Card>
        <CompoundHeader
          compound={getCompound(dose.compoundId)}
          description={t('move.dueOn', {
            dateTime: formatDayAndTime(joinDateTime(dose.date, dose.time)),
          })}
        />
        <Row gap="sm">
          <Column fill>
            <DateField
              label={t('move.newDate')}
              value={date}
              minimumDate={startDate}
              maximumDate={endDate}
              onChange={field.onChange}
            />
          </Column>
          <IconButton
            icon={ChevronLeft}
            variant="inset"
            label={t('move.earlier')}
            onPress={() => stepDate(-1)}
          />
          <IconButton
            icon={ChevronRight}
            variant="inset"
            label={t('move.later')}
            onPress={() => stepDate(1)}
          />
        </Row>
        <FieldError message={fieldState.error?.message} />
        <Text variant="caption" color="secondary">
          {t('move.hint')}
        </Text>
      </Card>
      <Card>
        <ChangePreview
          title={t(isMoved ? 'previewTitle' : 'currentTitle')}
          records={isMoved ? previewChange(records, createWrites, clock) : records}
          protocolCompoundId={dose.protocolCompoundId}
        />
      </Card>
    </FormScreen>
  );
}
