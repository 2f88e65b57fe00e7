import { useTheme, type ColorPair } from '../../design';

export function useWorkoutColor(): ColorPair {
  return useTheme().series[1];
}
