import { isVolumeUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner, Column, Row, TextField } from '../../design';
import { UnitButton } from '../forms';
import { changeEntryAmount, type EntryValues } from './doseFormValues';
import type { EntryProps } from './entryProps';

// Widths in points at the default text size.
const AMOUNT_DIGIT_WIDTH = 17;
const UNIT_AND_PADDING_WIDTH = 86;
const MIN_FIELD_WIDTH = 136;

export interface AmountFieldsProps extends Pick<EntryProps, 'entry' | 'onChange'> {
  errors: FieldErrors<EntryValues> | undefined;
  /** Distinguishes the fields for screen readers when the form has several compounds. */
  compound: string | null;
  /** Shown beside the amount while every digit of the amount fits, and otherwise below it. */
  timeField: ReactNode;
}

export function AmountFields({
  entry,
  onChange,
  errors,
  compound,
  timeField,
}: AmountFieldsProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common', 'forms']);
  const { fontScale } = useWindowDimensions();
  const amountWidth = Math.max(
    MIN_FIELD_WIDTH,
    UNIT_AND_PADDING_WIDTH + AMOUNT_DIGIT_WIDTH * entry.amount.length,
  );

  return (
    <>
      <Row wrap gap="sm" align="flex-start">
        <Column style={[styles.field, { flexBasis: amountWidth * fontScale }]}>
          <TextField
            label={t('common:amount')}
            accessibilityLabel={compound === null ? undefined : t('amountOf', { compound })}
            size="large"
            inputMode="decimal"
            value={entry.amount}
            onChangeText={(amount) => onChange(changeEntryAmount(entry, { amount }))}
            error={errors?.amount?.message}
            accessory={
              <UnitButton
                value={entry.unit}
                onChange={(unit) => onChange(changeEntryAmount(entry, { unit }))}
              />
            }
          />
        </Column>
        {timeField ? (
          <Column style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
            {timeField}
          </Column>
        ) : null}
      </Row>
      {isVolumeUnit(entry.unit) && (
        <>
          <TextField
            label={t('forms:equivalentMg.label')}
            accessibilityLabel={compound === null ? undefined : t('equivalentMgOf', { compound })}
            hint={t('forms:equivalentMg.hint')}
            suffix={t('common:units.mg')}
            inputMode="decimal"
            value={entry.equivalentMg}
            onChangeText={(equivalentMg) =>
              onChange({ ...entry, equivalentMg, equivalentMgState: 'entered' })
            }
            error={errors?.equivalentMg?.message}
          />
          {entry.equivalentMgState === 'cleared' && <Banner message={t('equivalentMgCleared')} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
