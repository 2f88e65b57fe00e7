import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../design';
import { useWorkoutColor } from '../workouts/useWorkoutColor';

export function RecordLinks(): ReactNode {
  const { t } = useTranslation(['checkIn', 'weight', 'workouts']);
  const workoutColor = useWorkoutColor();
  return (
    <>
      <SectionHeader title={t('records')} />
      <ListCard>
        <ListRow
          icon={NotebookText}
          title={t('list.title')}
          onPress={() => router.push('/check-ins')}
        />
        <ListRow icon={Scale} title={t('weight:title')} onPress={() => router.push('/weights')} />
        <ListRow
          icon={Dumbbell}
          tone={workoutColor}
          title={t('workouts:title')}
          onPress={() => router.push('/workouts')}
        />
      </ListCard>
    </>
  );
}
