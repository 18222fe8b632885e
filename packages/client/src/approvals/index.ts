export { describeApproval, describeApprovalDiscounts, describeApprovalOrigin } from './describeApproval';
export { useApproveOrder, useDecisionBlocks, useRejectOrder } from './useApprovalDecision';
export { useApproval, useApprovalCounts, useApprovalList } from './useApprovals';
