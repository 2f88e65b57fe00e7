import { idSchema } from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CardSegment,
  Column,
  IconButton,
  ListCard,
  ListRow,
  ScreenList,
  SectionHeader,
  spacing,
  StackScreen,
  StatusCard,
} from '../../design';
import { capitalizeLabel } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { DoseLogRow } from '../doseLog/DoseLogRow';
import { FirstPullGate } from '../sync/FirstPullGate';
import { HistoryFilters } from './HistoryFilters';
import type { HistoryItem } from './historyItems';
import type { HistoryFilter } from './historyPage';
import { useHistoryQuery } from './useHistoryQuery';

const NO_FILTER: HistoryFilter = { compoundId: null, protocolId: null };

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(['history', 'doseLog', 'sites']);
  const protocolId = idSchema.safeParse(useLocalSearchParams().protocolId).data ?? null;
  const [filter, setFilter] = useState({ ...NO_FILTER, protocolId });
  const { items, loadNextPage } = useHistoryQuery(filter);

  const isFiltered = filter.compoundId !== null || filter.protocolId !== null;
  const logDoseAction = { label: t('doseLog:title'), onPress: () => router.push('/log-dose') };

  if (items.length === 0 && !isFiltered) {
    return (
      <StackScreen title={t('title')}>
        <FirstPullGate>
          <StatusCard
            icon={Syringe}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={logDoseAction}
          />
        </FirstPullGate>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      headerAction={<IconButton icon={Plus} variant="primary" {...logDoseAction} />}
    >
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Column gap="md">
            <ListCard>
              <ListRow
                icon={PersonStanding}
                title={t('sites:map.title')}
                description={t('sites:map.description')}
                onPress={() => router.push('/sites')}
              />
            </ListCard>
            <HistoryFilters filter={filter} onChange={setFilter} />
            {items.length === 0 && (
              <StatusCard
                icon={Syringe}
                tone="neutral"
                title={t('emptyTitle')}
                message={t('emptyFilterMessage')}
                secondaryAction={{ label: t('filters.clear'), onPress: () => setFilter(NO_FILTER) }}
              />
            )}
          </Column>
        }
      />
    </StackScreen>
  );
}

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  if (item.type === 'month') return <MonthHeader startDate={item.startDate} />;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <DoseLogRow log={item.log} isPossibleDuplicate={item.isPossibleDuplicate} />
    </CardSegment>
  );
}

function MonthHeader({ startDate }: { startDate: LocalDate }): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <Column style={styles.month}>
      <SectionHeader title={capitalizeLabel(formatDate(startDate, 'monthYear'))} />
    </Column>
  );
}

const styles = StyleSheet.create({ month: { paddingVertical: spacing.md } });
