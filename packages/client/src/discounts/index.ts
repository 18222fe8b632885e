export * from './chartAxis';
export * from './describeDiscounts';
export * from './useDiscounts';
