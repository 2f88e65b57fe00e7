import { LIMITS } from '@halflight/core/records';
import type { StageOutline } from '@halflight/core/schedule';
import type { DoseUnit } from '@halflight/core/units';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Divider, Row, spacing, SwitchRow, Text, useToast } from '../../design';
import { useServices } from '../../runtime';
import { StageMarker } from '../schedule/StageMarker';
import { CollapsedStage } from './CollapsedStage';
import { StageDatePreview } from './StageDatePreview';
import { StageFields } from './StageFields';
import { StageMenu } from './StageMenu';
import { createFollowingStage, type ScheduleValues, type StageValues } from './stageValues';
import type { ParsedStage } from './useStageParser';

interface StageListProps {
  schedule: ScheduleValues;
  parsedStages: readonly ParsedStage[];
  /** Empty while the dates cannot be computed. */
  outlines: readonly StageOutline[];
  isSubmitted: boolean;
  onChange: (schedule: ScheduleValues) => void;
}

export function StageList({
  schedule,
  parsedStages,
  outlines,
  isSubmitted,
  onChange,
}: StageListProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { createId } = useServices();
  const showToast = useToast();
  const { stages, unit, isRepeating } = schedule;
  const lastStage = stages.at(-1);

  const nextDoseStage = outlines.find(({ nextDoseDates }) => nextDoseDates.length > 0)?.stage;
  const [expandedIds, setExpandedIds] = useState(nextDoseStage ? [nextDoseStage.id] : []);
  // An invalid stage expands, and stays expanded when typing makes it valid.
  const hiddenInvalidIds = parsedStages
    .filter(({ stage, values }) => !stage && !expandedIds.includes(values.id))
    .map(({ values }) => values.id);
  if (hiddenInvalidIds.length > 0) setExpandedIds([...expandedIds, ...hiddenInvalidIds]);

  function addStage(previousStage: StageValues): void {
    const stage = createFollowingStage(createId(), previousStage);
    onChange({ ...schedule, stages: [...stages, stage] });
    setExpandedIds([stage.id]);
  }

  /** The unit applies to every stage and converts no amount, so all stages expand for checking. */
  function changeUnit(newUnit: DoseUnit): void {
    if (newUnit === unit) return;
    const newStages = stages.map((stage) => ({ ...stage, equivalentMg: '' }));
    onChange({ ...schedule, unit: newUnit, stages: newStages });
    setExpandedIds(stages.map(({ id }) => id));
    if (stages.length > 1) showToast({ message: t('stage.unitChanged') });
  }

  return (
    <>
      {parsedStages.map(({ values, stage, errors, canBeOngoing }, index) => {
        const number = index + 1;
        const outline = outlines[index];
        return (
          <Fragment key={values.id}>
            <Divider />
            {stage && !expandedIds.includes(values.id) ? (
              <CollapsedStage
                number={number}
                stage={stage}
                unit={unit}
                outline={outline}
                onExpand={() => setExpandedIds([values.id])}
              />
            ) : (
              <Column gap="md" role="group" aria-label={t('stage.title', { number })}>
                <Row gap="md" style={styles.header}>
                  <StageMarker number={number} state="current" />
                  <Column fill>
                    <Text role="heading" variant="bodyStrong">
                      {t('stage.title', { number })}
                    </Text>
                  </Column>
                  <StageMenu schedule={schedule} stage={values} onChange={onChange} />
                </Row>
                <StageFields
                  values={values}
                  errors={isSubmitted ? errors : {}}
                  unit={unit}
                  canBeOngoing={canBeOngoing}
                  onChange={(changes) =>
                    onChange({ ...schedule, stages: stages.with(index, { ...values, ...changes }) })
                  }
                  onUnitChange={changeUnit}
                />
                {outline && <StageDatePreview outline={outline} />}
              </Column>
            )}
          </Fragment>
        );
      })}
      {lastStage && stages.length < LIMITS.stageCount.max && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('stage.add')}
          onPress={() => addStage(lastStage)}
        />
      )}
      {(isRepeating || lastStage?.restWeeks !== null) && (
        <SwitchRow
          title={t('compound.repeat')}
          description={t('compound.repeatDescription')}
          value={isRepeating}
          onChange={(value) => onChange({ ...schedule, isRepeating: value })}
        />
      )}
    </>
  );
}

/** The menu button's touch target extends into the gaps around the header. */
const styles = StyleSheet.create({ header: { marginVertical: -spacing.sm } });
