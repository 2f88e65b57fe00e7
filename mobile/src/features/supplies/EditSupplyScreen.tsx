import { createUpsert, type Supply } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findSupplyState } from '../../db/supplyRepository';
import { Card } from '../../design';
import { useFormatters, useRuntime, useSaveRecords } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useEditedRecord } from '../entries/useEditedRecord';
import { FormScreen } from '../forms';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useLabelCheckPrompt } from './labelCheck';
import { SupplyDatesCard } from './SupplyDatesCard';
import { useSupplyForm, type ValidSupplyForm } from './supplyForm';
import { KindAndAmountFields, LotAndNoteCard } from './SupplyFormFields';
import { useSupplyFormatters } from './useSupplyFormatters';

export function EditSupplyScreen(): ReactNode {
  const supply = useEditedRecord('supply');
  return supply ? <EditSupplyForm supply={supply} /> : <NotFoundScreen />;
}

/** The compound is fixed, because logs of it can name this supply on any device. */
function EditSupplyForm({ supply }: { supply: Supply }): ReactNode {
  const { t } = useTranslation('supplies');
  const { database } = useRuntime().store;
  const { formatNumber } = useFormatters();
  const { formatName } = useSupplyFormatters();
  const saveRecords = useSaveRecords();
  const promptLabelCheck = useLabelCheckPrompt();
  const compound = useCompounds().getCompound(supply.compoundId);
  const form = useSupplyForm({
    ...supply,
    compound,
    totalAmount: formatNumber(supply.totalAmount),
  });

  function saveSupply({ draft }: ValidSupplyForm): boolean {
    // Read again, because a sync can mark the supply finished while the form is open.
    const currentState = findSupplyState(database, supply.id);
    const editedSupply = { ...(currentState?.supply ?? supply), ...draft };
    const isSaved = saveRecords([createUpsert('supply', editedSupply)], {
      message: t('form.saved'),
    });
    const isOpening = currentState?.status === 'unopened' && draft.openedDate !== null;
    if (isSaved && isOpening) void promptLabelCheck([editedSupply]);
    return isSaved;
  }

  return (
    <FormScreen
      title={t('detail.edit')}
      form={form}
      submitLabel={t('form.saveChanges')}
      onSubmit={saveSupply}
    >
      <Card>
        <CompoundHeader compound={compound} description={formatName(supply)} />
        <KindAndAmountFields control={form.control} />
      </Card>
      <SupplyDatesCard control={form.control} supplyCount={1} />
      <LotAndNoteCard control={form.control} />
    </FormScreen>
  );
}
