import type { LucideIcon } from 'lucide-react-native';
import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import NotebookText from 'lucide-react-native/icons/notebook-text';

export const RATING_SCALES = ['mood', 'energy', 'appetite'] as const;
export type RatingScale = (typeof RATING_SCALES)[number];

const ICONS_BY_MOOD: Record<number, LucideIcon> = {
  1: FaceSlightlyFrowning,
  2: FaceExpressionless,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};

/** `mood` is null in an imported check-in that has no ratings. */
export function getMoodIcon(mood: number | null): LucideIcon {
  return (mood === null ? undefined : ICONS_BY_MOOD[mood]) ?? NotebookText;
}
