const executorsByName = new Map();
export const registeredTaskNames = new Set();

/** Runs each registered task once, as the system would, and resolves to their results. */
export function runBackgroundTasks(taskNames = [...registeredTaskNames]) {
  return Promise.all(taskNames.map((name) => executorsByName.get(name)()));
}

/** Stands in for the module expo-task-manager. */
export const expoTaskManager = {
  defineTask: (name, executor) => executorsByName.set(name, executor),
};

/** Stands in for the module expo-background-task. */
export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => registeredTaskNames.add(name),
  unregisterTaskAsync: async (name) => registeredTaskNames.delete(name),
};
