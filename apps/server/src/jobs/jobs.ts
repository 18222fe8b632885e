import { sql, type Expression } from 'kysely';
import * as v from 'valibot';
import { definePreparedQuery, type BindParameter } from '../database/preparedQuery';
import type { Database } from '../database/schema';
import type { Dependencies } from '../dependencies';

export interface Job<Payload> {
  name: string;
  payloadSchema: v.GenericSchema<Payload>;
}

export interface Task {
  name: string;
  /** Crontab expression in UTC, for a periodic task. */
  schedule?: string;
  /** Must be idempotent. A rejection is retried with exponential backoff. */
  runTask(dependencies: Dependencies, payload: unknown): Promise<void>;
}

export function defineTask<Payload>(
  job: Job<Payload>,
  handleJob: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Task {
  return {
    name: job.name,
    runTask: (dependencies, payload) => handleJob(dependencies, v.parse(job.payloadSchema, payload)),
  };
}

export interface QueuedJob {
  name: string;
  payload: unknown;
  delay: number;
}

export function buildJobs<Payload>(job: Job<Payload>, payloads: readonly Payload[], delaySeconds = 0): QueuedJob[] {
  return payloads.map((payload) => ({ name: job.name, payload, delay: delaySeconds }));
}

/** A SELECT that enqueues `serializedJobs`, a JSON array of QueuedJob, for composition into a larger statement. */
export function buildJobInsert(serializedJobs: Expression<string>) {
  return sql`
    select count(*) from (
      select array_agg(
        row(name, payload, null, now() + make_interval(secs => delay), null, null, null, null)::graphile_worker.job_spec
      ) as specs
      from json_to_recordset(${serializedJobs}) as job(name text, payload json, delay float8)
      having count(*) > 0
    ) batch, graphile_worker.add_jobs(batch.specs)`;
}

const insertJobs = definePreparedQuery((_database, bindParameter: BindParameter<{ jobs: string }>) =>
  buildJobInsert(bindParameter('jobs')),
);

/** Pass the transaction that causes the jobs, so that they commit with it. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
  delaySeconds = 0,
): Promise<void> {
  if (payloads.length > 0) await insertJobs(database, { jobs: JSON.stringify(buildJobs(job, payloads, delaySeconds)) });
}
