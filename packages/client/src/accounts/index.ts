export * from './describeAccount';
export * from './useAccounts';
export * from './useTransactions';
