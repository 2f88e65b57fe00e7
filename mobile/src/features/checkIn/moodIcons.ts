import type { LucideIcon } from 'lucide-react-native';
import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

/** By rating. */
export const MOOD_ICONS: Record<number, LucideIcon> = {
  1: FaceSlightlyFrowning,
  2: FaceExpressionless,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};
