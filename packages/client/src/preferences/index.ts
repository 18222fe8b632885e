export * from './usePreferences';
export * from './widgets';
