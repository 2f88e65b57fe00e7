import { getFinishedDate, type SupplyState } from '@halflight/core/supplies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../design';
import { useFormatters } from '../../runtime';

export function SupplyFactsCard({ state }: { state: SupplyState }): ReactNode {
  const { t } = useTranslation(['supplies', 'common']);
  const { formatDay } = useFormatters();
  const { kind, discardDate, lotNumber, note } = state.supply;
  const finishedDate = state.status === 'finished' ? getFinishedDate(state) : null;

  return (
    <ListCard>
      <ListRow title={t('form.kind')} value={t(`kinds.${kind}`)} />
      {state.openedDate !== null && (
        <ListRow title={t('form.openedDate')} value={formatDay(state.openedDate)} />
      )}
      {discardDate !== null && (
        <ListRow title={t('form.discardDate')} value={formatDay(discardDate)} />
      )}
      {finishedDate !== null && (
        <ListRow title={t('status.finished')} value={formatDay(finishedDate)} />
      )}
      {lotNumber !== '' && <ListRow title={t('form.lotNumber')} value={lotNumber} />}
      {note !== '' && <ListRow title={t('common:note')} description={note} />}
    </ListCard>
  );
}
