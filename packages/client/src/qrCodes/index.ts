export { useApprovalCode } from './useApprovalCode';
export type { DisplayedCode } from './useDisplayedCode';
export { useLoginCode } from './useLoginCode';
export { useScanFlow, type ScanFlow } from './useScanFlow';
