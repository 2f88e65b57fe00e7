import type { SupplyKind } from '@halflight/core/records';
import type { SupplyState } from '@halflight/core/supplies';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme, type ColorPair } from '../../design';
import { useCompounds } from '../compounds/useCompounds';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Upright, in a 48 × 48 view box. */
interface Drawing {
  outlinePath: string;
  solidPath: string;
  /** The area that the liquid fills from the bottom. */
  reservoir: Box;
  rotationDegrees: number;
}

const DRAWINGS: Record<SupplyKind, Drawing> = {
  pen: {
    outlinePath: 'M19 9h10v26l-3 4h-4l-3-4z M24 39v7',
    solidPath: 'M19 8h10v8H19z M22 3h4v2h-4z',
    reservoir: { x: 21.25, y: 18.5, width: 5.5, height: 16 },
    rotationDegrees: 45,
  },
  singleUsePen: {
    outlinePath: 'M18.5 10h11v27h-11z',
    solidPath: 'M18.5 10a5.5 5.5 0 0 1 11 0v9h-11z M18.5 38h11l1.5 4H17z',
    reservoir: { x: 21, y: 22, width: 6, height: 12.5 },
    rotationDegrees: 45,
  },
  vial: {
    outlinePath: 'M20 12v3l-5 4v18a3 3 0 0 0 3 3h12a3 3 0 0 0 3-3V19l-5-4v-3z',
    solidPath: 'M18 8h12v3.5H18z',
    reservoir: { x: 17.5, y: 20.5, width: 13, height: 17 },
    rotationDegrees: 0,
  },
};

interface GaugeDrawingProps {
  kind: SupplyKind;
  /** From 0 to 1. */
  filledRatio: number;
  tone: ColorPair;
  size: number;
}

export function GaugeDrawing({ kind, filledRatio, tone, size }: GaugeDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { outlinePath, solidPath, reservoir, rotationDegrees } = DRAWINGS[kind];
  const liquidHeight = reservoir.height * filledRatio;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={tone.tint} />
        <G transform={`rotate(${rotationDegrees} 24 24)`}>
          <G stroke={tone.color} strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round">
            <Path d={outlinePath} fill={colors.card} />
            <Path d={solidPath} fill={tone.color} />
          </G>
          <Rect
            x={reservoir.x}
            y={reservoir.y + reservoir.height - liquidHeight}
            width={reservoir.width}
            height={liquidHeight}
            rx={1.25}
            fill={tone.color}
            fillOpacity={0.55}
          />
        </G>
      </Svg>
    </View>
  );
}

/** Draws the pen or vial in its compound's color, filled to the amount that remains. */
export function SupplyGauge({
  state,
  size = 44,
}: {
  state: SupplyState;
  size?: number;
}): ReactNode {
  const { tones } = useTheme();
  const { getCompoundColor } = useCompounds();
  const { supply, status, remainingAmount } = state;
  return (
    <GaugeDrawing
      kind={supply.kind}
      filledRatio={remainingAmount / supply.totalAmount}
      tone={status === 'finished' ? tones.neutral : getCompoundColor(supply.compoundId)}
      size={size}
    />
  );
}
