import { sessionApi } from '../../http/api';
import { createLongPollSignal } from '../../http/longPoll';

export const changeRoutes = {
  waitForChange: sessionApi.changes.waitForChange.handler(
    async ({ input, context: { dependencies, session, reply } }) => {
      const { changes } = dependencies;
      const cursor = Number(input.cursor ?? -1);
      await changes.waitForChange(session.businessId, cursor, createLongPollSignal(reply));
      return { cursor: String(Math.max(cursor, changes.getCursor(session.businessId))) };
    },
  ),
};
