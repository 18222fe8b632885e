export { getPresetRange, limitRange, type DateRange } from './dateRanges';
export * from './usePeriod';
