import { getFinishedDate, type SupplyState } from '@halflight/core/supplies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, useIsNarrowLayout } from '../../design';
import { useFormatters } from '../../runtime';

export function SupplyFactsCard({ state }: { state: SupplyState }): ReactNode {
  const { t } = useTranslation(['supplies', 'common']);
  const { formatDay } = useFormatters();
  const { kind, discardDate, lotNumber, note } = state.supply;
  const finishedDate = state.status === 'finished' ? getFinishedDate(state) : null;

  return (
    <ListCard>
      <FactRow title={t('form.kind')} value={t(`kinds.${kind}`)} />
      {state.openedDate !== null && (
        <FactRow title={t('form.openedDate')} value={formatDay(state.openedDate)} />
      )}
      {discardDate !== null && (
        <FactRow title={t('form.discardDate')} value={formatDay(discardDate)} />
      )}
      {finishedDate !== null && (
        <FactRow title={t('status.finished')} value={formatDay(finishedDate)} />
      )}
      {lotNumber !== '' && <FactRow title={t('form.lotNumber')} value={lotNumber} />}
      {note !== '' && <ListRow title={t('common:note')} description={note} />}
    </ListCard>
  );
}

function FactRow({ title, value }: { title: string; value: string }): ReactNode {
  return useIsNarrowLayout() ? (
    <ListRow title={title} description={value} />
  ) : (
    <ListRow title={title} value={value} />
  );
}
