export * from './describeDeadline';
export * from './presentation';
