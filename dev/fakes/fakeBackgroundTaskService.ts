import type { BackgroundTaskService } from '@/services/backgroundTaskService';

export interface FakeBackgroundTaskService extends BackgroundTaskService {
  isRegistered: boolean;
  /** Runs the defined task, as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTaskService(): FakeBackgroundTaskService {
  const service: FakeBackgroundTaskService = {
    isRegistered: false,
    runTask: () => Promise.reject(new Error('defineTask has not been called')),
    defineTask(runTask) {
      service.runTask = runTask;
    },
    async registerTask() {
      service.isRegistered = true;
    },
    async unregisterTask() {
      service.isRegistered = false;
    },
  };
  return service;
}
