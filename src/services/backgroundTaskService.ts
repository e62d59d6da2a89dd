import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundTaskService {
  /** Must be called while the entry module is evaluated, because a headless launch mounts no view. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

const TASK_NAME = 'update-badge';
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTaskService: BackgroundTaskService = {
  defineTask: (runTask) =>
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    ),
  registerTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
