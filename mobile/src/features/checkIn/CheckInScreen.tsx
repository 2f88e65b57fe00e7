import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EqualColumns, TabScreen } from '../../design';
import { AddWeightCard } from '../weight/AddWeightCard';
import { AddWorkoutCard } from '../workouts/AddWorkoutCard';
import { CheckInCard } from './CheckInCard';
import { DayButton } from './DayButton';
import { RecordLinks } from './RecordLinks';
import { useCheckInDate } from './useCheckInDate';

/** Keeps the save button, which follows the note, above the keyboard. */
const CARET_MARGIN = 112;

export function CheckInScreen(): ReactNode {
  const { t } = useTranslation('checkIn');
  const { date, selectDate, setDraftDate } = useCheckInDate();
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  return (
    <TabScreen
      title={t('title')}
      headerAction={<DayButton date={date} onChange={selectDate} />}
      submitCount={invalidSubmitCount}
      caretMargin={CARET_MARGIN}
    >
      <CheckInCard
        key={date}
        date={date}
        onDraftDateChange={setDraftDate}
        onInvalidSubmit={() => setInvalidSubmitCount((count) => count + 1)}
      />
      <EqualColumns gap="md">
        <AddWeightCard />
        <AddWorkoutCard />
      </EqualColumns>
      <RecordLinks />
    </TabScreen>
  );
}
