import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Column, AnnouncementsMutedContext } from '../../design';
import { useDeviceValueQuery, useRuntime } from '../../runtime';
import { createLockController, LOCK_ON, LockControllerContext } from './lockController';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

/** Hides `children` while the app is locked. They stay mounted, so a form keeps its input. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { store, services } = useRuntime();
  const { appLifecycle, screenPrivacy } = services;
  const [controller] = useState(() => createLockController(store.database, services));
  // Subscribed before isActive below, so that a resume locks before the cover is removed.
  useEffect(() => controller.start(), [controller]);

  const isLockOn = useDeviceValueQuery(LOCK_ON);
  const isLocked = useStore(controller.isLocked);
  const isActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState) === 'active';
  const isHidden = isLocked || (isLockOn && !isActive);

  useEffect(() => {
    void screenPrivacy.setEnabled(isLockOn);
  }, [screenPrivacy, isLockOn]);

  return (
    <LockControllerContext value={controller}>
      <Column fill collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
        <AnnouncementsMutedContext value={isLocked}>{children}</AnnouncementsMutedContext>
      </Column>
      {isHidden && <PrivacyCover>{isLocked && <LockScreen isActive={isActive} />}</PrivacyCover>}
    </LockControllerContext>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
