import type { Server } from '@bank/server/createServer';
import { createWorkerOptions, tasks } from '@bank/server/jobs/worker';
import { runOnce } from 'graphile-worker';

/** For a server whose worker is not started. */
export function runDueJobs({ dependencies, pool }: Server): Promise<void> {
  return runOnce(createWorkerOptions(dependencies, pool));
}

/** Runs every periodic task once, then the jobs that they enqueued. */
export async function runPeriodicTasks(server: Server): Promise<void> {
  for (const task of tasks) if (task.schedule) await task.runTask(server.dependencies, {});
  await runDueJobs(server);
}
