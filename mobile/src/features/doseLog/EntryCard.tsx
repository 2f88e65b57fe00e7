import type { Instant } from '@halflight/core/time';
import { isVolumeUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EqualColumns, FieldError, TextField } from '../../design';
import { useRegionalSettings } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { UnitButton } from '../forms';
import { AmountNotice } from './AmountNotice';
import { changeEntryAmount, parseQuantity, type EntryValues } from './doseFormValues';
import { GroupEntryHeader, SingleEntryHeader } from './EntryHeaders';
import type { EntryProps } from './entryProps';
import { LinkNotice } from './LinkNotice';

interface EntryCardProps extends EntryProps {
  errors: FieldErrors<EntryValues> | undefined;
  /** True when the form has several compounds. */
  isInGroup: boolean;
  /** Shown beside the amount. */
  timeField: ReactNode;
  onInstantChange: (instant: Instant) => void;
}

export function EntryCard({
  errors,
  isInGroup,
  timeField,
  onInstantChange,
  ...entryProps
}: EntryCardProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common', 'forms']);
  const { locale } = useRegionalSettings();
  const { getCompound } = useCompounds();
  const { entry, link, time, onChange } = entryProps;
  const { compoundId } = entry;
  const compound = compoundId === null ? '' : (entry.newCompound ?? getCompound(compoundId)).name;
  const quantity = parseQuantity(entry, locale);

  const header = isInGroup ? (
    <GroupEntryHeader {...entryProps} compoundName={compound} />
  ) : (
    <SingleEntryHeader {...entryProps} compoundName={compound} />
  );
  if (!entry.isIncluded) return <Card>{header}</Card>;

  return (
    <Card>
      {header}
      <FieldError message={errors?.compoundId?.message} />
      <EqualColumns>
        <TextField
          label={t('common:amount')}
          accessibilityLabel={isInGroup ? t('amountOf', { compound }) : undefined}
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
        {timeField}
      </EqualColumns>
      {isVolumeUnit(entry.unit) && (
        <>
          <TextField
            label={t('forms:equivalentMg.label')}
            accessibilityLabel={isInGroup ? t('equivalentMgOf', { compound }) : undefined}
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
      {compoundId !== null && (
        <AmountNotice compoundId={compoundId} quantity={quantity} link={link} time={time} />
      )}
      <LinkNotice link={link} onInstantChange={onInstantChange} />
    </Card>
  );
}
