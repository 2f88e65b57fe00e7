import { indexById, sortBy } from '@halflight/core/collections';
import type { ScheduledDose } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DividedList, RadioRow, Sheet } from '../../design';
import { useFormatters, useRecordQuery } from '../../runtime';
import { getEntryDate } from './doseFormValues';
import type { EntryProps } from './entryProps';

interface LinkSheetProps extends EntryProps {
  onClose: () => void;
  footer?: ReactNode;
}

/** Lets the user pick the scheduled dose that an entry counts as, or none. */
export function LinkSheet({
  entry,
  link,
  time,
  onChange,
  onClose,
  footer,
}: LinkSheetProps): ReactNode {
  const { t } = useTranslation('doseLog');
  // A picked dose stays linked within its day, even when it is no longer a candidate.
  const dosesById = indexById(link.dose ? [link.dose, ...link.candidates] : link.candidates);

  function selectDose(doseId: string | null): void {
    onClose();
    onChange({ ...entry, pickedLink: { doseId, date: getEntryDate(time) } });
  }

  return (
    <Sheet title={t('link.title')} onClose={onClose} footer={footer}>
      <Column role="radiogroup" aria-label={t('link.title')}>
        <DividedList>
          {sortBy([...dosesById.values()], ({ dueAt }) => dueAt).map((dose) => (
            <DoseOption
              key={dose.id}
              dose={dose}
              isSelected={dose.id === link.dose?.id}
              onSelect={() => selectDose(dose.id)}
            />
          ))}
          <RadioRow
            title={t('link.none')}
            description={t('link.noneDescription')}
            isSelected={link.dose === null}
            onSelect={() => selectDose(null)}
          />
        </DividedList>
      </Column>
    </Sheet>
  );
}

function DoseOption({
  dose,
  ...selectionProps
}: {
  dose: ScheduledDose;
  isSelected: boolean;
  onSelect: () => void;
}): ReactNode {
  const { t } = useTranslation(['doseLog', 'common']);
  const { formatDay, formatTime } = useFormatters();
  const protocol = useRecordQuery('protocol', dose.protocolId);
  return (
    <RadioRow
      {...selectionProps}
      title={t('common:dayAndTime', { day: formatDay(dose.date), time: formatTime(dose.time) })}
      description={t(`link.candidate.${dose.status}`, { protocol: protocol?.name ?? '' })}
    />
  );
}
