import type { Entity } from '@halflight/core/records';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Syringe from 'lucide-react-native/icons/syringe';

export const ENTITY_ICONS: Record<Entity, LucideIcon> = {
  setting: Settings,
  compound: Syringe,
  protocol: Layers,
  protocolStatusChange: Layers,
  protocolCompound: Layers,
  scheduleRevision: Calendar,
  doseLog: Syringe,
  doseSkip: Calendar,
  supply: Package,
  weightEntry: Scale,
  checkIn: NotebookText,
  workout: Dumbbell,
  coachMessage: MessageCircle,
};
