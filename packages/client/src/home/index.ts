export * from './useHome';
