import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Entrance, GradientScreen } from '../../design';
import { useRegionalSettings } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { ProtocolCardList } from '../protocols/ProtocolCardList';
import { ScheduleConflictCards } from '../protocols/ScheduleConflictCards';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { SupplyNotices } from '../supplies/SupplyNotices';
import { SupplySummaryCard } from '../supplies/SupplySummaryCard';
import { FirstPullCard } from '../sync/FirstPullCard';
import { SyncBanner } from '../sync/SyncBanner';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { useSyncRefresh } from '../sync/useSyncRefresh';
import { DoseCards } from './DoseCards';
import { readHomeData, type HomeData } from './homeData';
import { HomeHeader } from './HomeHeader';
import { LevelSummaryCard } from './LevelSummaryCard';
import { MissedDosesCard } from './MissedDosesCard';
import { NoProtocolsCards } from './NoProtocolsCards';
import { UnscheduledDoseButton } from './UnscheduledDoseButton';
import { WeekStrip } from './WeekStrip';

export function HomeScreen(): ReactNode {
  const isFocused = useIsFocused();
  const isFirstPullPending = useIsFirstPullPending();
  const refresh = useSyncRefresh();
  const data = useHomeQuery();
  const hasWeekContent =
    data.protocolSummaries.length > 0 || data.week.some(({ entries }) => entries.length > 0);

  return (
    <GradientScreen
      isFocused={isFocused}
      refresh={refresh}
      header={
        <>
          <HomeHeader />
          {hasWeekContent && !isFirstPullPending && <WeekStrip days={data.week} />}
        </>
      }
    >
      {/* Part of a diary could show a dose as due although its log has yet to arrive. */}
      {isFirstPullPending ? <FirstPullCard /> : <HomeContent data={data} />}
    </GradientScreen>
  );
}

/** Notices follow the dose cards, so that they never push the next dose out of view. */
function HomeContent({ data }: { data: HomeData }): ReactNode {
  const hasProtocols = data.protocolSummaries.length > 0;
  return (
    <>
      {hasProtocols ? <DoseCards doseGroups={data.doseGroups} /> : <NoProtocolsCards />}
      {data.hasConflicts && <ScheduleConflictCards />}
      <MissedDosesCard doses={data.missedDoses} recentMissedCount={data.recentMissedCount} />
      <SyncBanner />
      <ReminderBanner />
      <SupplyNotices />
      {data.levelSummaries.length > 0 && (
        <Entrance index={data.doseGroups.length}>
          <LevelSummaryCard summaries={data.levelSummaries} />
        </Entrance>
      )}
      {data.doseGroups.length > 0 && <UnscheduledDoseButton />}
      <ProtocolCardList summaries={data.protocolSummaries} />
      {hasProtocols && <SupplySummaryCard />}
    </>
  );
}

function useHomeQuery(): HomeData {
  const { firstWeekday } = useRegionalSettings();
  const { usedCompoundIds, getCompound } = useCompounds();
  const options = { firstWeekday, usedCompounds: usedCompoundIds.map(getCompound) };
  return useScheduleQuery(['home', options], (database, clock) =>
    readHomeData(database, options, clock),
  );
}
