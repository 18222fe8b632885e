export * from './useExportForm';
export * from './useFileDownload';
