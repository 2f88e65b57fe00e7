import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTheme } from '../../design';
import { useRuntime } from '../../runtime';

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const isSignedIn = useStore(useRuntime().session.state, ({ status }) => status === 'signedIn');
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
