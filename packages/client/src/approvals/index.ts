export { describeApproval, describeApprovalDiscounts, describeApprovalOrigin } from './describeApproval';
export { useApproveOrder, useDecisionBlocks } from './useApprovalDecision';
export { useApproval, useApprovalCounts, useApprovalList } from './useApprovals';
export { useDisplayedApproval } from './useDisplayedApproval';
export { useRejectionForm, type RejectionForm } from './useRejectionForm';
