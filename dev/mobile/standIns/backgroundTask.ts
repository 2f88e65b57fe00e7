import type { BackgroundTask } from '@halflight/mobile/src/services/backgroundTask';

export interface BackgroundTaskStandIn extends BackgroundTask {
  runTask: () => Promise<void>;
}

export function createBackgroundTaskStandIn(): BackgroundTaskStandIn {
  let registeredTask = (): Promise<void> => Promise.reject(new Error('No task is registered'));
  return {
    register(task) {
      registeredTask = task;
      return Promise.resolve();
    },
    runTask: () => registeredTask(),
  };
}
