export * from './describeDiscounts';
export * from './useDiscounts';
