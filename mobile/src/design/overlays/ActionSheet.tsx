import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { DividedList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu that closes before it runs the selected action. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <DividedList>
        {actions.map(({ label, icon, onPress, description, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            description={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
