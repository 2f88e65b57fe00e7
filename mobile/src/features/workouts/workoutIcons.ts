import { isCommonWorkoutType, type CommonWorkoutType } from '@halflight/core/records';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Timer from 'lucide-react-native/icons/timer';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

const WORKOUT_ICONS: Record<CommonWorkoutType, LucideIcon> = {
  strength: Dumbbell,
  walk: Footprints,
  run: SportShoe,
  cycling: Bike,
  swim: WavesLadder,
  yoga: Flower,
};

export function getWorkoutIcon(type: string): LucideIcon {
  return isCommonWorkoutType(type) ? WORKOUT_ICONS[type] : Timer;
}
