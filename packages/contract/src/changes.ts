import * as v from 'valibot';
import { defineProcedure, SESSION } from './procedure';

export const LONG_POLL_SECONDS = 25;

export const changesContract = {
  waitForChange: defineProcedure(
    'GET',
    '/api/changes',
    SESSION,
    'Wait up to 25 seconds for data of the business to change; without a cursor, return the current one at once',
  )
    .input(v.object({ cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,16}$/))) }))
    .output(v.object({ cursor: v.string() })),
};
