import {
  createThemedStyles,
  radii,
  SegmentedControl,
  Sheet,
  spacing,
  Text,
  Touchable,
} from '@halflight/mobile/src/design';
import { useState, type ReactNode } from 'react';
import type { DeviceStandIns } from '../standIns/deviceStandIns';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';

const SECTIONS = ['Notifications', 'Permissions', 'Device'] as const;

/** Controls the preview's stand-ins. Its handle fits in the margin above every screen's header. */
export function DevPanel({ standIns }: { standIns: DeviceStandIns }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Notifications');
  const closePanel = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Text variant="micro" color="page" align="center" style={styles.handleText}>
          DEV
        </Text>
      </Touchable>
    );
  }
  return (
    <Sheet title="Dev panel" isFullHeight onClose={closePanel}>
      <SegmentedControl
        label="Section"
        options={SECTIONS.map((value) => ({ value, label: value }))}
        value={section}
        onChange={setSection}
      />
      {section === 'Notifications' && (
        <NotificationSection standIns={standIns} onClose={closePanel} />
      )}
      {section === 'Permissions' && <PermissionSection standIns={standIns} />}
      {section === 'Device' && <DeviceSection standIns={standIns} onClose={closePanel} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.checkbox,
    borderBottomRightRadius: radii.checkbox,
    backgroundColor: colors.text,
  },
  handleText: { fontSize: 9, lineHeight: spacing.md, letterSpacing: 1 },
}));
