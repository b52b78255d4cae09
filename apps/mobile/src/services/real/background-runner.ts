import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRunner } from '../background-runner';

const TASK = 'sync';
const AT_MOST_EVERY_MINUTES = 30;

export const deviceBackgroundRunner = (): BackgroundRunner | null => ({
  define: (task) =>
    defineTask(TASK, async () =>
      (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    ),
  setEnabled: (enabled) =>
    enabled ? registerTaskAsync(TASK, { minimumInterval: AT_MOST_EVERY_MINUTES }) : unregisterTaskAsync(TASK),
});
