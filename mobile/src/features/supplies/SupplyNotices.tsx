import {
  listSupplyNotices,
  type DiscardNotice,
  type LowSupplyNotice,
} from '@halflight/core/supplies';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useFormatters, useToday } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { openSupplies, openSupplyDetail } from './supplyNavigation';
import { useInventoriesQuery } from './supplyQueries';

export function SupplyNotices(): ReactNode {
  const today = useToday();
  return listSupplyNotices(useInventoriesQuery())
    .filter(({ startDate }) => startDate <= today)
    .map((notice) =>
      notice.kind === 'low' ? (
        <LowSupplyBanner key={notice.compoundId} notice={notice} />
      ) : (
        <DiscardBanner key={`${notice.compoundId}:${notice.startDate}`} notice={notice} />
      ),
    );
}

function LowSupplyBanner({ notice }: { notice: LowSupplyNotice }): ReactNode {
  const { t } = useTranslation('supplies');
  const compound = useCompounds().getCompound(notice.compoundId).name;
  const date = useFormatters().formatDate(notice.runOutDate, 'weekdayMonthDay');
  const count = notice.doseCount;
  return (
    <Banner
      icon={PackageOpen}
      title={t(count === 0 ? 'notices.outTitle' : 'notices.lowTitle', { compound })}
      message={count === 0 ? t('notices.out', { date }) : t('notices.low', { count, date })}
      action={{ label: t('notices.viewSupplies'), onPress: openSupplies }}
    />
  );
}

function DiscardBanner({ notice }: { notice: DiscardNotice }): ReactNode {
  const { t } = useTranslation('supplies');
  const compound = useCompounds().getCompound(notice.compoundId).name;
  const date = useFormatters().formatDate(notice.startDate, 'weekdayMonthDay');
  const count = notice.supplyIds.length;
  const onlySupplyId = count === 1 ? notice.supplyIds[0] : undefined;
  return (
    <Banner
      icon={CalendarX}
      title={t('notices.discardTitle', { compound })}
      message={t('notices.discard', { count, date })}
      action={
        onlySupplyId === undefined
          ? { label: t('notices.viewSupplies'), onPress: openSupplies }
          : { label: t('notices.viewSupply'), onPress: () => openSupplyDetail(onlySupplyId) }
      }
    />
  );
}
