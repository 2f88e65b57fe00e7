import type { ScheduledDose } from '@halflight/core/schedule';
import { addDays } from '@halflight/core/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  CardSegment,
  CheckboxRow,
  Column,
  EqualColumns,
  FieldError,
  navigateBack,
  ScreenList,
  SectionHeader,
  spacing,
  StackScreen,
  StatusCard,
  Text,
} from '../../design';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';
import { useDoseText } from '../doseLog/useDoseText';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';
import { SubtractDosesSwitch } from '../supplies/SubtractDosesSwitch';
import { readMissedDoses } from './missedDoses';
import { useMissedDoseSelection } from './useMissedDoseSelection';

const SEARCH_STEP_DAYS = 90;

export function MissedDosesScreen(): ReactNode {
  const { t } = useTranslation(['doseLog', 'common']);
  const { formatDate } = useFormatters();
  const [startDate, setStartDate] = useState(addDays(useToday(), -SEARCH_STEP_DAYS));
  const { doses, hasEarlierDates } = useScheduleQuery(
    ['missedDoses', startDate],
    (database, clock) => readMissedDoses(database, startDate, clock),
  );
  const [areSuppliesUsed, setAreSuppliesUsed] = useState(true);
  const { selectedIds, selectDoses, markTaken, markSkipped, error } = useMissedDoseSelection(
    startDate,
    areSuppliesUsed,
  );

  const earlierAction = hasEarlierDates
    ? {
        label: t('missed.showEarlier'),
        onPress: () => setStartDate(addDays(startDate, -SEARCH_STEP_DAYS)),
      }
    : undefined;

  if (doses.length === 0) {
    return (
      <StackScreen title={t('missed.title')}>
        <StatusCard
          icon={CalendarCheck}
          title={t('missed.emptyTitle')}
          message={t('missed.emptyMessage', { date: formatDate(startDate) })}
          action={{ label: t('common:done'), onPress: navigateBack }}
          secondaryAction={earlierAction}
        />
      </StackScreen>
    );
  }

  const selectedCount = doses.filter(({ id }) => selectedIds.includes(id)).length;
  const selectionAction =
    selectedCount === doses.length
      ? { label: t('missed.selectNone'), onPress: () => selectDoses([]) }
      : { label: t('missed.selectAll'), onPress: () => selectDoses(doses.map(({ id }) => id)) };

  function changeSelection(doseId: string, isSelected: boolean): void {
    selectDoses(isSelected ? [...selectedIds, doseId] : selectedIds.filter((id) => id !== doseId));
  }

  return (
    <StackScreen
      title={t('missed.title')}
      isScrollable={false}
      footer={
        <>
          <FieldError message={error} />
          {error === undefined && (
            <Text variant="caption" color="secondary" align="center">
              {t('missed.selectedCount', { count: selectedCount })}
            </Text>
          )}
          <EqualColumns>
            <Button label={t('missed.markSkipped')} variant="tinted" onPress={markSkipped} />
            <Button label={t('missed.markTaken')} onPress={markTaken} />
          </EqualColumns>
        </>
      }
    >
      <ScreenList
        data={doses}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item: dose, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === doses.length - 1}>
            <MissedDoseRow
              dose={dose}
              isSelected={selectedIds.includes(dose.id)}
              onChange={(isSelected) => changeSelection(dose.id, isSelected)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <Banner tone="accent" message={t('missed.explanation')} />
            <SubtractDosesSwitch
              doses={doses}
              value={areSuppliesUsed}
              onChange={setAreSuppliesUsed}
            />
            <SectionHeader
              title={t('missed.since', { date: formatDate(startDate) })}
              action={selectionAction}
            />
          </Column>
        }
        ListFooterComponent={
          earlierAction && (
            <Column style={styles.footer}>
              <Button {...earlierAction} variant="surface" />
            </Column>
          )
        }
      />
    </StackScreen>
  );
}

interface MissedDoseRowProps {
  dose: ScheduledDose;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function MissedDoseRow({ dose, isSelected, onChange }: MissedDoseRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDoseAmount } = useScheduleFormatters();
  const getDoseText = useDoseText();
  const { compound, date, time } = getDoseText(dose);
  const title = t('dayAndTime', { day: date, time });
  const description = joinLabels([compound, formatDoseAmount(dose)]);
  return (
    <CheckboxRow
      title={title}
      description={description}
      accessibilityLabel={joinAccessibilityLabels([title, description])}
      value={isSelected}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
