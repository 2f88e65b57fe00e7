import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { DividedList } from '../components/Card';
import { RowContent, rowStyles } from '../components/ListRow';
import { Touchable } from '../components/Touchable';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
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
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={rowStyles.row}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <RowContent title={label} icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
          </Touchable>
        ))}
      </DividedList>
    </Sheet>
  );
}
