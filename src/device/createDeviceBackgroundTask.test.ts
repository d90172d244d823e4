import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createDeviceBackgroundTask } from './createDeviceBackgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

it('registers and unregisters the task that it has defined, at the shortest interval', async () => {
  const backgroundTask = createDeviceBackgroundTask();
  const [taskName] = defineTask.mock.lastCall;

  await backgroundTask.schedule();
  await backgroundTask.cancel();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('reports the task as finished only after its handler', async () => {
  let isHandlerFinished = false;
  createDeviceBackgroundTask().setHandler(async () => {
    await new Promise(setImmediate);
    isHandlerFinished = true;
  });
  const [, runTask] = defineTask.mock.lastCall;

  const result = await runTask();

  expect(isHandlerFinished).toBe(true);
  expect(result).toBe(BackgroundTaskResult.Success);
});
