export { useApprovalCode } from './useApprovalCode';
export type { DisplayedCode } from './useDisplayedCode';
export { useLoginCode } from './useLoginCode';
