export { InvoiceDetailScreen as default } from '../../../../features/invoices/InvoiceDetailScreen';
