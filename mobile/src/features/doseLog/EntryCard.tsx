import type { Instant } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { Card, FieldError } from '../../design';
import { useRegionalSettings } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { SupplyField } from '../supplies/SupplyField';
import { AmountFields, type AmountFieldsProps } from './AmountFields';
import { AmountNotice } from './AmountNotice';
import { getEntryDate, parseQuantity } from './doseFormValues';
import { GroupEntryHeader, SingleEntryHeader } from './EntryHeaders';
import type { EntryProps } from './entryProps';
import { LinkNotice } from './LinkNotice';

interface EntryCardProps extends EntryProps, Pick<AmountFieldsProps, 'errors' | 'timeField'> {
  /** True when the form has several compounds. */
  isInGroup: boolean;
  onInstantChange: (instant: Instant) => void;
}

export function EntryCard({
  errors,
  isInGroup,
  timeField,
  onInstantChange,
  ...entryProps
}: EntryCardProps): ReactNode {
  const { locale } = useRegionalSettings();
  const { getCompound } = useCompounds();
  const { entry, link, time, onChange } = entryProps;
  const { compoundId } = entry;
  const compoundName =
    compoundId === null ? '' : (entry.newCompound ?? getCompound(compoundId)).name;
  const quantity = parseQuantity(entry, locale);
  const Header = isInGroup ? GroupEntryHeader : SingleEntryHeader;

  return (
    <Card>
      <Header {...entryProps} compoundName={compoundName} />
      {entry.isIncluded && (
        <>
          <FieldError message={errors?.compoundId?.message} />
          <AmountFields
            entry={entry}
            onChange={onChange}
            errors={errors}
            compoundName={isInGroup ? compoundName : null}
            timeField={timeField}
          />
          {compoundId !== null && (
            <AmountNotice compoundId={compoundId} quantity={quantity} link={link} time={time} />
          )}
          <LinkNotice link={link} onInstantChange={onInstantChange} />
          {compoundId !== null && (
            <SupplyField
              logId={entry.logId}
              compoundId={compoundId}
              compoundName={isInGroup ? compoundName : null}
              dose={quantity && { ...quantity, date: getEntryDate(time) }}
              value={entry.supplyChoice}
              onChange={(supplyChoice) => onChange({ ...entry, supplyChoice })}
            />
          )}
        </>
      )}
    </Card>
  );
}
