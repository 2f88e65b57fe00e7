import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../runtime';
import { useIsLocked } from '../lock/lockController';
import { useReminderController, useReminderState } from './ReminderProvider';

/** Opens the route of a tapped notification once the app is in the foreground and unlocked. */
export function NotificationNavigator(): null {
  const { appLifecycle } = useServices();
  const controller = useReminderController();
  const notification = useReminderState((state) => state.tappedNotification);
  const isActive = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState) === 'active';
  const isLocked = useIsLocked();
  const currentPath = usePathname();
  const { doseIds: currentDoseIds = '' } = useGlobalSearchParams();

  useEffect(() => {
    if (!notification || !isActive || isLocked) return;
    controller.state.setState({ tappedNotification: null });

    const doseIds = notification.doseIds.join(',');
    // A second form for the same doses would invite a second log.
    if (notification.path === currentPath && doseIds === currentDoseIds) return;
    if (notification.path === '/') router.dismissTo('/');
    else router.push({ pathname: notification.path, params: doseIds ? { doseIds } : {} });
  }, [controller, notification, isActive, isLocked, currentPath, currentDoseIds]);

  return null;
}
