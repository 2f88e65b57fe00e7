import { getWeekRange, listDates, type LocalDate } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, Row, spacing, Text, Touchable } from '../../design';
import { useFormatters, useRegionalSettings, useToday } from '../../runtime';
import type { CalendarDay } from './calendarDays';
import { StatusMarkers } from './StatusMarkers';
import { DAY_MAX_FONT_SCALE, useDayLabels } from './useDayLabels';

const DAY_SIZE = 33;
/** Rounded down, so that rounding never wraps the seventh column. */
const COLUMN_WIDTH = '14.28%';

interface CalendarGridProps {
  days: readonly CalendarDay[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function CalendarGrid({ days, selectedDate, onSelectDate }: CalendarGridProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useRegionalSettings();
  const startDate = days[0]?.date ?? selectedDate;
  const firstWeekDates = listDates(getWeekRange(startDate, firstWeekday));

  return (
    <View style={styles.grid}>
      <Row aria-hidden>
        {firstWeekDates.map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}>
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          </View>
        ))}
      </Row>
      <Row wrap>
        {firstWeekDates
          .filter((date) => date < startDate)
          .map((date) => (
            <View key={date} style={styles.cell} />
          ))}
        {days.map((day) => (
          <DayCell
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onSelectDate={onSelectDate}
          />
        ))}
      </Row>
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onSelectDate: (date: LocalDate) => void;
}

function DayCell({ day, isSelected, onSelectDate }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { dayOfMonth, accessibilityLabel } = useDayLabels(day);
  const isToday = day.date === useToday();
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelectDate(day.date)}
      style={styles.cell}
    >
      <View
        collapsable={false}
        style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
      >
        <Text
          variant={day.entries.length > 0 || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </View>
      <StatusMarkers statuses={day.statuses} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { marginHorizontal: -spacing.sm },
  cell: { width: COLUMN_WIDTH, alignItems: 'center', gap: 1, paddingBottom: spacing.sm },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.accentTint },
  selectedDay: { backgroundColor: colors.accent },
}));
