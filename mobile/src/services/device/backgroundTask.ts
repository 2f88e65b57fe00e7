import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../backgroundTask';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 30;

export const deviceBackgroundTask: BackgroundTask = {
  register(task) {
    defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTaskResult.Success;
    });
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
