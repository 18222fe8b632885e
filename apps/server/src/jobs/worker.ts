import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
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

const COMPLETION_DELAY_MS = 50;
const RESTART_DELAY_MS = 1000;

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

function startRunner(dependencies: Dependencies, pgPool: pg.Pool): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies, pgPool),
    // Without batching, a connection lost while a job is being completed is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: COMPLETION_DELAY_MS, failJobBatchDelay: COMPLETION_DELAY_MS } },
    concurrency: dependencies.config.workerConcurrency,
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 3, jobKey: name } }] : [],
      ),
    ),
  });
}

export interface Worker {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** A runner shuts itself down when it cannot record the outcome of a job, so it is replaced until `stop` is called. */
export async function startWorker(dependencies: Dependencies, pgPool: pg.Pool): Promise<Worker> {
  const stopController = new AbortController();
  const { signal } = stopController;
  function logError(error: unknown): undefined {
    dependencies.logger.warn({ err: error }, 'job runner failed');
  }

  async function superviseRunner(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    try {
      for (;;) {
        if (runner) await once(runner.events, 'pool:gracefulShutdown', { signal });
        // The shutdown of a failed runner may never finish.
        void runner?.stop().catch(logError);
        runner = undefined;
        await delay(RESTART_DELAY_MS, undefined, { signal });
        runner = await startRunner(dependencies, pgPool).catch(logError);
      }
    } catch (error) {
      if (!signal.aborted) throw error;
      await runner?.stop();
    }
  }

  const supervision = superviseRunner(await startRunner(dependencies, pgPool));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
