import type { DoseLog } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import {
  convertToLocalDateTimeAtOffset,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@halflight/core/time';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Button,
  Column,
  ListRow,
  Row,
  spacing,
  useHasLargeText,
  useTheme,
} from '../../design';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters, useRecordQuery, useToday } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { DoseActionSheet } from '../doseActions/DoseActionSheet';
import { openLogForm } from '../doseActions/doseNavigation';
import { useDoseTitle } from '../schedule/useDoseTitle';
import { useSiteLabel } from '../sites/useSiteLabel';
import type { CalendarEntry } from './calendarDays';

/** The tile, a long compound name and the menu icon, in points at the default text size. */
const MIN_DOSE_WIDTH = 216;

interface RowProps {
  /** The date in the heading of the list, which its rows do not repeat. */
  listDate?: LocalDate;
}

export function EntryRow({ entry, listDate }: RowProps & { entry: CalendarEntry }): ReactNode {
  return entry.log === null ? (
    <UnloggedDoseRow dose={entry.dose} listDate={listDate} />
  ) : (
    <LoggedDoseRow log={entry.log} dose={entry.dose} listDate={listDate} />
  );
}

function LoggedDoseRow({
  log,
  dose,
  listDate,
}: RowProps & { log: DoseLog; dose: ScheduledDose | null }): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const getSiteLabel = useSiteLabel();
  const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
  const description = [
    useDescription(dateTime, getSiteLabel(log), listDate),
    dose === null && t('entry.unscheduled'),
    dose &&
      dose.date !== getDatePart(dateTime) &&
      t('entry.countsFor', { date: formatDate(dose.date) }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <DoseRow
      dose={log}
      description={description}
      badge={<Badge label={t('status.taken')} tone="success" icon={Check} />}
      statusLabel={t('status.taken')}
      onPress={() => router.push(`/dose-logs/${log.id}`)}
    />
  );
}

function UnloggedDoseRow({ dose, listDate }: RowProps & { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const { formatRelativeDay } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getDoseTitle = useDoseTitle();
  const protocol = useRecordQuery('protocol', dose.protocolId);
  const today = useToday();
  const { fontScale } = useWindowDimensions();

  const description = useDescription(
    joinDateTime(dose.date, dose.time),
    protocol?.name ?? null,
    listDate,
  );
  const statusLabel = t(`status.${dose.status}`);
  const badgeLabel = dose.status === 'upcoming' ? formatRelativeDay(dose.date) : statusLabel;
  const isDue = dose.status === 'upcoming' && dose.date <= today;

  return (
    <Row wrap style={styles.row}>
      <Column style={[styles.dose, { flexBasis: MIN_DOSE_WIDTH * fontScale }]}>
        <DoseRow
          dose={dose}
          description={description}
          badge={
            !isDue && (
              <Badge label={badgeLabel} tone={dose.status === 'missed' ? 'danger' : 'neutral'} />
            )
          }
          trailing={isDue ? <Ellipsis size={20} color={colors.secondary} /> : null}
          statusLabel={statusLabel}
          onPress={() => setIsMenuOpen(true)}
        />
      </Column>
      {isDue && (
        <Column style={styles.logButton}>
          <Button
            size="small"
            label={t('entry.log')}
            accessibilityLabel={t('entry.logLabel', { dose: getDoseTitle(dose) })}
            onPress={() => openLogForm([dose], listDate)}
          />
        </Column>
      )}
      {isMenuOpen && (
        <DoseActionSheet
          dose={dose}
          logDate={listDate}
          hasProtocolLink
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}

interface DoseRowProps {
  dose: ScheduledDose | DoseLog;
  description: string;
  statusLabel: string;
  badge: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

/** Large text needs the full width, so the status becomes a line of the description. */
function DoseRow({
  dose,
  description,
  statusLabel,
  badge,
  trailing,
  onPress,
}: DoseRowProps): ReactNode {
  const getDoseTitle = useDoseTitle();
  const hasLargeText = useHasLargeText();
  const title = getDoseTitle(dose);
  const rowProps = {
    title,
    onPress,
    accessibilityLabel: joinAccessibilityLabels([title, description, statusLabel]),
  };

  return hasLargeText ? (
    <ListRow {...rowProps} description={joinLabels([statusLabel, description])} />
  ) : (
    <ListRow
      {...rowProps}
      leading={<CompoundTile compoundId={dose.compoundId} />}
      description={description}
      badge={badge}
      trailing={trailing}
    />
  );
}

/** Returns the time and `detail`, or the day and the time when the list's heading has another date. */
function useDescription(
  dateTime: LocalDateTime,
  detail: string | null,
  listDate: LocalDate | undefined,
): string {
  const { formatDate, formatDay, formatTime } = useFormatters();
  const today = useToday();
  const date = getDatePart(dateTime);
  const time = formatTime(getTimePart(dateTime));
  // The badge of a future dose already says "Tomorrow".
  const day = date > today ? formatDate(date, 'weekdayMonthDay') : formatDay(date);
  return joinLabels(date === listDate ? [time, detail] : [day, time]);
}

const styles = StyleSheet.create({
  // The row takes over the vertical padding of the dose, so that a wrapped button has it too.
  row: { columnGap: spacing.sm, rowGap: spacing.md, paddingVertical: spacing.md },
  // The dose takes the free space of a shared line. A wrapped button fills its own line.
  dose: { flexGrow: 100, flexShrink: 1, marginVertical: -spacing.md },
  logButton: { flexGrow: 1, minWidth: 68 },
});
