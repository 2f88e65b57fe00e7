import { LIMITS } from '@halflight/core/records';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../design';
import { useServices } from '../../runtime';
import { appendTimeOfDay, type ScheduleValues, type StageValues } from './stageValues';

interface StageMenuProps {
  schedule: ScheduleValues;
  stage: StageValues;
  onChange: (schedule: ScheduleValues) => void;
}

/** Holds the options that a simple plan does not need, and the actions on the list of stages. */
export function StageMenu({ schedule, stage, onChange }: StageMenuProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { createId } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { stages } = schedule;
  const index = stages.indexOf(stage);
  const number = index + 1;
  const otherStages = stages.toSpliced(index, 1);
  const hasRest = stage.restWeeks !== null;

  const setStages = (newStages: StageValues[]): void =>
    onChange({ ...schedule, stages: newStages });
  const updateStage = (changes: Partial<StageValues>): void =>
    setStages(stages.with(index, { ...stage, ...changes }));

  const actions = [
    stage.timesOfDay.length < LIMITS.timesPerDay.max && {
      label: t('stageActions.addTime'),
      icon: ClockPlus,
      onPress: () => updateStage({ timesOfDay: appendTimeOfDay(stage.timesOfDay) }),
    },
    {
      label: t(hasRest ? 'stageActions.removeRest' : 'stageActions.addRest'),
      icon: CalendarOff,
      onPress: () => updateStage({ restWeeks: hasRest ? null : '' }),
    },
    !schedule.isRepeating && {
      label: t('compound.repeat'),
      icon: Repeat,
      onPress: () => onChange({ ...schedule, isRepeating: true }),
    },
    stages.length < LIMITS.stageCount.max && {
      label: t('stageActions.duplicate'),
      icon: Copy,
      onPress: () => setStages(stages.toSpliced(index + 1, 0, { ...stage, id: createId() })),
    },
    index > 0 && {
      label: t('stageActions.moveUp'),
      icon: ArrowUp,
      onPress: () => setStages(otherStages.toSpliced(index - 1, 0, stage)),
    },
    index < stages.length - 1 && {
      label: t('stageActions.moveDown'),
      icon: ArrowDown,
      onPress: () => setStages(otherStages.toSpliced(index + 1, 0, stage)),
    },
    otherStages.length > 0 && {
      label: t('stageActions.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setStages(otherStages),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('stage.options', { number })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('stage.title', { number })}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
