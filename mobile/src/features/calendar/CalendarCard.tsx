import type { LocalDate } from '@halflight/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Divider, IconButton, Row, spacing, Text } from '../../design';
import { useToday } from '../../runtime';
import type { CalendarDay } from './calendarDays';
import { CalendarGrid } from './CalendarGrid';
import type { CalendarView } from './calendarPeriods';
import { StatusLegend } from './StatusLegend';
import { SwipeArea } from './SwipeArea';

interface CalendarCardProps {
  view: CalendarView;
  title: string;
  days: readonly CalendarDay[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onChangePeriod: (periodCount: number) => void;
}

export function CalendarCard({
  view,
  title,
  days,
  selectedDate,
  onSelectDate,
  onChangePeriod,
}: CalendarCardProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();

  return (
    <Card>
      <Row style={styles.header}>
        <Column fill>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
        </Column>
        {selectedDate !== today && (
          <Button
            variant="text"
            size="small"
            label={t('common:today')}
            accessibilityLabel={t('goToToday')}
            onPress={() => onSelectDate(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t(`${view}.previous`)}
          onPress={() => onChangePeriod(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t(`${view}.next`)}
          onPress={() => onChangePeriod(1)}
        />
      </Row>
      <SwipeArea onSwipe={onChangePeriod}>
        <CalendarGrid days={days} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      </SwipeArea>
      <Divider />
      <StatusLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
