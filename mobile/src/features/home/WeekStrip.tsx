import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createThemedStyles, Row, Text, Touchable } from '../../design';
import { useFormatters, useToday } from '../../runtime';
import type { CalendarDay } from '../calendar/calendarDays';
import { StatusMarkers } from '../calendar/StatusMarkers';
import { DAY_MAX_FONT_SCALE, useDayLabels } from '../calendar/useDayLabels';

export function WeekStrip({ days }: { days: readonly CalendarDay[] }): ReactNode {
  return (
    <Row justify="space-around">
      {days.map((day) => (
        <WeekStripDay key={day.date} day={day} />
      ))}
    </Row>
  );
}

function WeekStripDay({ day }: { day: CalendarDay }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { dayOfMonth, accessibilityLabel } = useDayLabels(day);
  const isToday = day.date === useToday();
  const color = isToday ? 'gradientStart' : 'onGradient';

  function openCalendar(): void {
    router.navigate({ pathname: '/calendar', params: isToday ? {} : { date: day.date } });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={openCalendar}
      style={[styles.day, isToday && styles.today]}
    >
      <Text variant="micro" color={color} maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}>
        {formatDate(day.date, 'weekdayNarrow')}
      </Text>
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}>
        {dayOfMonth}
      </Text>
      <StatusMarkers
        statuses={day.statuses}
        background={isToday ? 'gradientHighlight' : 'gradient'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flexBasis: 46, flexShrink: 1, alignItems: 'center', paddingVertical: 6, borderRadius: 18 },
  today: { backgroundColor: colors.onGradient },
}));
