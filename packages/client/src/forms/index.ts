export { useDiscardOnLeave } from './useDiscardOnLeave';
export { useResultToasts } from './useResultToasts';
export { useRetainedValues } from './useRetainedValues';
