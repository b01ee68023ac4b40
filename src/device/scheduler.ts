import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'forge-poll';

export const scheduler = {
  /** Must run as the bundle loads: a task that the system finds undefined is unregistered. */
  define(run: () => Promise<boolean>): void {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, async () => ((await run()) ? Success : Failed));
  },

  /** Null stops the task. */
  async schedule(minutes: number | null): Promise<void> {
    if (await TaskManager.isTaskRegisteredAsync(TASK)) {
      const options = await TaskManager.getTaskOptionsAsync<BackgroundTask.BackgroundTaskOptions>(TASK);
      // Registering anew restarts the wait, and registering twice keeps the old interval.
      if (options.minimumInterval === minutes) return;
      await BackgroundTask.unregisterTaskAsync(TASK);
    }
    if (minutes !== null) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: minutes });
  },
};
