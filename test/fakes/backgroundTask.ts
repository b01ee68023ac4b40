import { definedTasks, phone } from './phone';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

export const getStatusAsync = async () => BackgroundTaskStatus.Available;

export async function registerTaskAsync(name: string, options = {}) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  // As in the real module, registering again does not change the interval.
  if (!phone.registeredTasks.has(name)) phone.registeredTasks.set(name, options);
}

export const unregisterTaskAsync = async (name: string) => void phone.registeredTasks.delete(name);
