import { definedTasks, phone } from './phone';

export const defineTask = (name: string, task: () => unknown) => void definedTasks.set(name, task);
export const isTaskDefined = (name: string) => definedTasks.has(name);
export const isTaskRegisteredAsync = async (name: string) => phone.registeredTasks.has(name);
export const getTaskOptionsAsync = async (name: string) => phone.registeredTasks.get(name) ?? null;
