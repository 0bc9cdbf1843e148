import type { BackgroundScheduler } from '@domain/appServices';

interface FakeBackgroundScheduler extends BackgroundScheduler {
  runTask(): Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let registeredTask: (() => Promise<void>) | undefined;

  return {
    registerTask(task) {
      registeredTask = task;
    },
    async runTask() {
      await registeredTask?.();
    },
  };
}
