import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Dependencies } from '../dependencies';
import { authTasks } from '../features/auth/tasks';
import { exchangeRateTasks } from '../features/exchangeRates/tasks';
import { invoiceTasks } from '../features/invoices/tasks';
import { notificationTasks } from '../features/notifications/tasks';
import { paymentTasks } from '../features/payments/tasks';
import type { Task } from './jobs';

/** graphile-worker would leave the jobs of a killed process locked for four hours. No job runs for five minutes. */
const unlockAbandonedJobsTask: Task = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async runTask({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
      ))`.execute(database);
  },
};

export const tasks: readonly Task[] = [
  unlockAbandonedJobsTask,
  ...authTasks,
  ...exchangeRateTasks,
  ...invoiceTasks,
  ...notificationTasks,
  ...paymentTasks,
];

export function createWorkerOptions(dependencies: Dependencies, pgPool: pg.Pool): RunnerOptions {
  const logMethods = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return {
    pgPool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      dependencies.logger[logMethods[level]](message);
    }),
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown) => task.runTask(dependencies, payload)]),
    ),
  };
}

export function startWorker(dependencies: Dependencies, pgPool: pg.Pool): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies, pgPool),
    concurrency: dependencies.config.workerConcurrency,
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 3, jobKey: name } }] : [],
      ),
    ),
  });
}
