export * from './describeQueryHistory';
export * from './useQueryForm';
export * from './useQueryReply';
