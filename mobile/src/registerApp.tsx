import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { registerReminderController } from './features/reminders/reminderController';
import { AppRoot } from './features/shell/AppRoot';
import { createRuntimeLoader } from './runtime';
import type { Services } from './services/services';

const routes = require.context('./app');

/** The only way that platform code reaches the app. `overlay` renders above every route. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  const loadRuntime = createRuntimeLoader(services);
  const reminderController = registerReminderController(services, loadRuntime);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot services={services} loadRuntime={loadRuntime} reminderController={reminderController}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppRoot>
  ));
}
