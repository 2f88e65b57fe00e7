import type { StageProgress } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../design';

interface StageProgressBarProps {
  progress: StageProgress;
  color: string;
}

/** One segment per stage. Renders nothing for a single ongoing stage, which has no end to approach. */
export function StageProgressBar({ progress, color }: StageProgressBarProps): ReactNode {
  const styles = useStyles();
  if (progress.stageCount === 1 && progress.stage.durationWeeks === null) return null;

  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: progress.stageCount }, (_, stageIndex) => (
        <View key={stageIndex} style={styles.segment}>
          <View
            style={{
              width: `${getFilledRatio(progress, stageIndex) * 100}%`,
              backgroundColor: color,
            }}
          />
        </View>
      ))}
    </View>
  );
}

function getFilledRatio(progress: StageProgress, stageIndex: number): number {
  if (progress.phase === 'notStarted' || stageIndex > progress.stageIndex) return 0;
  if (progress.phase !== 'dosing' || stageIndex < progress.stageIndex) return 1;
  // The current week counts as half, so a running stage is never empty or full.
  return progress.weekCount === null ? 1 : (progress.weekNumber - 0.5) / progress.weekCount;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
