import { useState } from 'react';
import { useDownloadFile, useToast, useWriteBlock } from '../session';

/** Downloads one file at a time and reports a failure in a toast. */
export function useFileDownload() {
  const downloadFile = useDownloadFile();
  const { showError } = useToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const startDownload = (requestFile: (download: typeof downloadFile) => Promise<void>) => {
    setIsDownloading(true);
    void requestFile(downloadFile)
      .catch(showError)
      .finally(() => setIsDownloading(false));
  };
  return { startDownload, isDownloading, blockReason: useWriteBlock() };
}

export function useInvoicePdf(invoiceId: string) {
  const { startDownload, ...state } = useFileDownload();
  return { ...state, downloadPdf: () => startDownload((download) => download('downloadInvoice', { invoiceId })) };
}
