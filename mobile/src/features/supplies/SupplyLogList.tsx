import { sortBy } from '@halflight/core/collections';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listSupplyLogs } from '../../db/supplyRepository';
import { Button, Card, ListCard, SectionHeader, Text } from '../../design';
import { DoseLogRow } from '../doseLog/DoseLogRow';
import { useSupplyQuery } from './supplyQueries';

const PAGE_SIZE = 10;

export function SupplyLogList({ supplyId }: { supplyId: string }): ReactNode {
  const { t } = useTranslation('supplies');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const logs = useSupplyQuery(['supplyLogs', supplyId], (database) =>
    sortBy(listSupplyLogs(database, supplyId), ({ takenAt }) => -takenAt),
  );

  return (
    <>
      <SectionHeader title={t('detail.logs')} />
      {logs.length === 0 ? (
        <Card>
          <Text variant="caption" color="secondary">
            {t('detail.noLogs')}
          </Text>
        </Card>
      ) : (
        <ListCard>
          {logs.slice(0, visibleCount).map((log) => (
            <DoseLogRow key={log.id} log={log} />
          ))}
        </ListCard>
      )}
      {logs.length > visibleCount && (
        <Button
          label={t('detail.showMore')}
          variant="surface"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
