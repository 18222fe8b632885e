export { useResultToasts } from './useResultToasts';
export { useRetainedValues } from './useRetainedValues';
