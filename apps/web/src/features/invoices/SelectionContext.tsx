import { useInvoiceSelection, type InvoiceSelection } from '@bank/client/invoices';
import { createContext, use, type ReactNode } from 'react';

const SelectionContext = createContext<InvoiceSelection | null>(null);

/** Holds the selection above the routes, so that it is still there on return from Pay invoices. */
export function SelectionProvider({ children }: { children: ReactNode }) {
  return <SelectionContext value={useInvoiceSelection()}>{children}</SelectionContext>;
}

export function useSelectionContext(): InvoiceSelection {
  const selection = use(SelectionContext);
  if (!selection) throw new Error('useSelectionContext requires a SelectionProvider');
  return selection;
}
