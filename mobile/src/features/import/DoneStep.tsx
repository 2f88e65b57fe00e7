import type { Entity, RecordWrite } from '@halflight/core/records';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  navigateBack,
  StackScreen,
  StatusCard,
  useAnnouncement,
} from '../../design';
import { ImportSummaryCard } from './ImportSummaryCard';

interface DoneStepProps {
  fileName: string;
  writes: readonly RecordWrite[];
  isBusy: boolean;
  onUndo: () => void;
}

export function DoneStep({ fileName, writes, isBusy, onUndo }: DoneStepProps): ReactNode {
  const { t } = useTranslation(['dataImport', 'common']);
  const hasEntity = (entity: Entity): boolean => writes.some((write) => write.entity === entity);
  const hasDoses = hasEntity('doseLog');
  const hasWeights = hasEntity('weightEntry');
  useAnnouncement(t('done.title'));

  return (
    <StackScreen
      title={t('title')}
      footer={<Button label={t('common:done')} onPress={navigateBack} />}
    >
      <StatusCard icon={Check} tone="success" title={t('done.title')} message={t('done.message')} />
      <ImportSummaryCard fileName={fileName} writes={writes} />
      {(hasDoses || hasWeights) && (
        <ListCard>
          {hasDoses && (
            <ListRow
              icon={Syringe}
              title={t('done.viewHistory')}
              onPress={() => router.push('/history')}
            />
          )}
          {hasWeights && (
            <ListRow
              icon={Scale}
              title={t('done.viewWeights')}
              onPress={() => router.push('/weights')}
            />
          )}
        </ListCard>
      )}
      <Button
        variant="tinted"
        icon={Undo2}
        label={t('done.undo')}
        isBusy={isBusy}
        onPress={onUndo}
      />
    </StackScreen>
  );
}
