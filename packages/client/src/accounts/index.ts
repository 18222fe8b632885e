export * from './useAccounts';
