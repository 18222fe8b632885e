import { sessionApi } from '../../http/api';
import { approveOrder, rejectOrder } from './decideOrder';
import { countApprovals, getApproval, listApprovals } from './readApprovals';

const api = sessionApi.approvals;

export const approvalRoutes = {
  listApprovals: api.listApprovals.handler(({ input, context: { dependencies, session } }) =>
    listApprovals(dependencies.database, session, input.cursor),
  ),
  countApprovals: api.countApprovals.handler(({ context: { dependencies, session } }) =>
    countApprovals(dependencies.database, session),
  ),
  getApproval: api.getApproval.handler(({ input, context: { dependencies, session } }) =>
    getApproval(dependencies.database, session, input.orderId),
  ),
  approveOrder: api.approveOrder.handler(async ({ input, context: { dependencies, session } }) => {
    await approveOrder(dependencies.database, session, input);
    return {};
  }),
  rejectOrder: api.rejectOrder.handler(async ({ input, context: { dependencies, session } }) => {
    await rejectOrder(dependencies.database, session, input);
    return {};
  }),
};
