import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runRefresh, type RefreshServices } from '@/services/refresh/refresh.service';

const TASK_NAME = 'skysill-refresh';
const INTERVAL_MINUTES = 60;

/** Call it at module scope: the system can launch the task with no React tree mounted. */
export function registerBackgroundRefresh(services: RefreshServices): Promise<void> {
  defineTask(TASK_NAME, async () => {
    const errors = await runRefresh(services);
    return errors.length === 0 ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
