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
} from '../../design';
import { useFormatters, useRegionalSettings } from '../../runtime';

interface WeekdayPickerProps {
  value: readonly number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useRegionalSettings();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <Column gap="xs">
      <Row wrap style={styles.row}>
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
              style={[styles.day, isSelected && styles.selectedDay]}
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
  row: { columnGap: 2.5, rowGap: spacing.xs },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
