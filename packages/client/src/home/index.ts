export type { WidgetContent } from './describeWidgets';
export * from './useHome';
