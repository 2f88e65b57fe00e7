import type { Compound } from '@halflight/core/records';
import type { DoseUnit } from '@halflight/core/units';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { formatHalfLife } from '../compounds/formatHalfLife';
import { HalfLifeFields } from '../compounds/HalfLifeFields';
import { useHalfLifeSchema } from '../compounds/halfLifeForm';
import { CompoundHeader } from '../schedule/CompoundHeader';
import type { ProtocolFormApi } from './protocolValues';

interface CompoundSettingsProps {
  form: ProtocolFormApi;
  index: number;
  compound: Compound;
  unit: DoseUnit;
  onRemove: () => void;
}

/** The header of a compound's card, which expands to its half-life fields and its removal. */
export function CompoundSettings({
  form,
  index,
  compound,
  unit,
  onRemove,
}: CompoundSettingsProps): ReactNode {
  const { t } = useTranslation(['protocolEditor', 'common']);
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control } = form;
  const fieldName = `entries.${index}.halfLife` as const;
  const values = useWatch({ control, name: fieldName });
  const halfLifeHours = useHalfLifeSchema().safeParse(values).data?.halfLifeHours ?? null;
  const { name } = compound;

  /** Invalid fields stay expanded, so that their errors are never hidden. */
  async function toggleFields(): Promise<void> {
    const canCollapse = isExpanded && (await form.trigger(fieldName));
    setIsExpanded(!canCollapse);
  }

  return (
    <>
      <CompoundHeader
        compound={compound}
        description={joinLabels([
          formatters.formatUnit(unit),
          halfLifeHours === null
            ? t('compound.noHalfLife')
            : t('compound.halfLife', { duration: formatHalfLife(halfLifeHours, formatters) }),
        ])}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t(isExpanded ? 'common:done' : 'common:edit')}
            accessibilityLabel={t(isExpanded ? 'compound.doneLabel' : 'compound.editLabel', {
              name,
            })}
            onPress={() => void toggleFields()}
          />
        }
      />
      {isExpanded && (
        <>
          <HalfLifeFields
            control={control}
            hoursName={`${fieldName}.hours`}
            sourceName={`${fieldName}.source`}
          />
          <Button
            variant="destructive"
            size="small"
            icon={Trash}
            label={t('compound.remove', { name })}
            onPress={onRemove}
          />
        </>
      )}
    </>
  );
}
