import type { ScheduledDose } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, createThemedStyles, ListRow, radii, spacing, Text } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { useDoseTitle } from './useDoseTitle';
import { useScheduleFormatters } from './useScheduleFormatters';

interface UpcomingDoseRowProps {
  dose: ScheduledDose;
  /** True in a list of several compounds. */
  hasCompoundName?: boolean;
  badgeLabel?: string;
  onPress?: () => void;
}

export function UpcomingDoseRow({
  dose,
  hasCompoundName = false,
  badgeLabel,
  onPress,
}: UpcomingDoseRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { formatDoseAmount } = useScheduleFormatters();
  const getDoseTitle = useDoseTitle();
  const title = hasCompoundName ? getDoseTitle(dose) : formatDoseAmount(dose);
  const time = formatTime(dose.time);

  return (
    <ListRow
      leading={<DateTile date={dose.date} />}
      title={title}
      description={t('dayAndTime', { day: formatDate(dose.date, 'weekday'), time })}
      badge={badgeLabel && <Badge label={badgeLabel} tone="accent" />}
      accessibilityLabel={joinAccessibilityLabels([
        title,
        formatDate(dose.date, 'long'),
        time,
        badgeLabel,
      ])}
      onPress={onPress}
    />
  );
}

function DateTile({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const { formatCount, formatDate } = useFormatters();
  return (
    <View accessible role="img" aria-label={formatDate(date)} style={styles.tile}>
      <Text variant="micro" color="secondary">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="cardTitle" style={styles.dayOfMonth}>
        {formatCount(Number(date.slice(-2)))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  dayOfMonth: { marginTop: -2 },
}));
