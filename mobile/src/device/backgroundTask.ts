import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logged } from "./errorLog";

const TASK = "catch-up";

/** The shortest that Android allows. Both systems take it as "no sooner than". */
const EVERY_MINUTES = 15;

async function register(): Promise<void> {
  // A simulator and Expo Go run no such task.
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available)
    await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}

/**
 * Has the system run `work`, which resolves to whether it succeeded, now and then while the app is off the screen.
 * Call it as the app loads: the system can ask for the task before any screen exists.
 */
export function runWhileClosed(work: () => Promise<boolean>): void {
  defineTask(TASK, async () => {
    const hasSucceeded = await work().catch(logged("working in the background", false));
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  register().catch(logged("registering the background task"));
}
