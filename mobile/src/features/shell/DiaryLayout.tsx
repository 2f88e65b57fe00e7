import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDismissOverlaysOnUnmount, useTheme } from '../../design';
import { useScreenAnalytics } from '../analytics/useScreenAnalytics';
import { NotificationNavigator } from '../reminders/NotificationNavigator';
import { PermissionPrompt } from '../reminders/PermissionPrompt';

/** The screens of a signed-in user. Routes in the (forms) group slide up. */
export function DiaryLayout(): ReactNode {
  const { colors } = useTheme();
  const formAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  useScreenAnalytics();
  // An Undo that outlived the session would write this account's record into the next one's diary.
  useDismissOverlaysOnUnmount();

  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
          ...(route.name.startsWith('(forms)/') && {
            animation: formAnimation,
            gestureEnabled: false,
          }),
        })}
      />
      <NotificationNavigator />
      <PermissionPrompt />
    </>
  );
}
