export * from './options';
export * from './usePreferences';
export * from './widgets';
