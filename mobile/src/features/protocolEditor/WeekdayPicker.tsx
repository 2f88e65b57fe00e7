import { DAYS_PER_WEEK } from '@halflight/core/time';
import type { ReactNode } from 'react';
import {
  Column,
  createThemedStyles,
  FieldError,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useIsNarrowLayout,
} from '../../design';
import { useFormatters, useRegionalSettings } from '../../runtime';

/** Seven touch targets, their gaps, and the page and card padding. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 384;

interface WeekdayPickerProps {
  value: readonly number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useRegionalSettings();
  const isNarrow = useIsNarrowLayout(MIN_SINGLE_LINE_WINDOW_WIDTH);
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <Column gap="xs">
      <Row wrap style={isNarrow ? styles.grid : styles.singleLine}>
        {weekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday])
              }
              style={[
                styles.day,
                isNarrow ? styles.gridDay : styles.singleLineDay,
                isSelected && styles.selectedDay,
              ]}
            >
              <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
                {formatWeekday(weekday, 'weekdayShort')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  singleLine: { gap: 2 },
  grid: { gap: spacing.xs },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  singleLineDay: { flexGrow: 1 },
  // Four days and their gaps fill a line.
  gridDay: { minWidth: '23.7%' },
  selectedDay: { backgroundColor: colors.accent },
}));
