import { isVolumeUnit, type DoseUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EqualColumns, SegmentedControl, TextField } from '../../design';
import { AmountRow, EquivalentMgField, TimeField } from '../forms';
import type { StageValues } from './stageValues';
import { TimesOfDayFields } from './TimesOfDayFields';
import type { StageErrors } from './useStageParser';
import { WeekdayPicker } from './WeekdayPicker';

const CADENCES = ['interval', 'weekdays'] as const;

interface StageFieldsProps {
  values: StageValues;
  errors: StageErrors;
  unit: DoseUnit;
  canBeOngoing: boolean;
  onChange: (changes: Partial<StageValues>) => void;
  /** The unit is shared by all stages of a compound. */
  onUnitChange: (unit: DoseUnit) => void;
}

export function StageFields({
  values,
  errors,
  unit,
  canBeOngoing,
  onChange,
  onUnitChange,
}: StageFieldsProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { timesOfDay } = values;
  const hasSeveralTimes = timesOfDay.length > 1;
  const isOngoing = canBeOngoing && values.durationWeeks === '';

  return (
    <>
      <AmountRow
        amount={values.amount}
        unit={unit}
        // The mg equivalent describes the previous amount, and the app never recomputes it.
        onAmountChange={(amount) => onChange({ amount, equivalentMg: '' })}
        onUnitChange={onUnitChange}
        error={errors.amount?.[0]}
        timeField={
          !hasSeveralTimes && (
            <TimeField
              label={t('stage.time')}
              value={timesOfDay[0] ?? null}
              onChange={(time) => onChange({ timesOfDay: [time] })}
            />
          )
        }
      />
      {isVolumeUnit(unit) && (
        <EquivalentMgField
          value={values.equivalentMg}
          onChangeText={(equivalentMg) => onChange({ equivalentMg })}
          error={errors.equivalentMg?.[0]}
        />
      )}
      {hasSeveralTimes && (
        <TimesOfDayFields
          value={timesOfDay}
          error={errors.timesOfDay?.[0]}
          onChange={(times) => onChange({ timesOfDay: times })}
        />
      )}
      <SegmentedControl
        label={t('stage.cadence')}
        options={CADENCES.map((value) => ({ value, label: t(`stage.${value}`) }))}
        value={values.cadence}
        onChange={(cadence) => onChange({ cadence })}
      />
      {values.cadence === 'weekdays' && (
        <WeekdayPicker
          value={values.weekdays}
          error={errors.weekdays?.[0]}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      )}
      <EqualColumns>
        {values.cadence === 'interval' && (
          <TextField
            label={t('stage.every')}
            accessibilityLabel={t('stage.everyLabel')}
            suffix={t('stage.daysSuffix', { count: Number(values.intervalDays) })}
            value={values.intervalDays}
            onChangeText={(intervalDays) => onChange({ intervalDays })}
            error={errors.intervalDays?.[0]}
            inputMode="numeric"
          />
        )}
        <TextField
          label={t('stage.duration')}
          accessibilityLabel={t('stage.durationLabel')}
          placeholder={isOngoing ? t('stage.ongoing') : undefined}
          suffix={
            isOngoing ? undefined : t('stage.weeksSuffix', { count: Number(values.durationWeeks) })
          }
          value={values.durationWeeks}
          onChangeText={(durationWeeks) => onChange({ durationWeeks })}
          error={errors.durationWeeks?.[0]}
          inputMode="numeric"
        />
      </EqualColumns>
      {values.restWeeks !== null && (
        <TextField
          label={t('stage.rest')}
          accessibilityLabel={t('stage.restLabel')}
          suffix={t('stage.weeksSuffix', { count: Number(values.restWeeks) })}
          value={values.restWeeks}
          onChangeText={(restWeeks) => onChange({ restWeeks })}
          error={errors.restWeeks?.[0]}
          inputMode="numeric"
        />
      )}
    </>
  );
}
