import type { contract } from '@bank/contract';
import type { Router } from '@orpc/server';
import { approvalRoutes } from '../features/approvals/routes';
import { authRoutes } from '../features/auth/routes';
import { bankRoutes } from '../features/bankFeed/routes';
import { changeRoutes } from '../features/changes/routes';
import { discountRoutes } from '../features/discountReports/routes';
import { pricingRoutes } from '../features/exchangeRates/routes';
import { exportRoutes } from '../features/exports/routes';
import { invoiceQueryRoutes } from '../features/invoiceQueries/routes';
import { invoiceRoutes } from '../features/invoices/routes';
import { accountRoutes } from '../features/ledger/routes';
import { payeeRoutes } from '../features/payees/routes';
import { deletePayeeRoute, paymentRoutes } from '../features/payments/routes';
import { preferenceRoutes } from '../features/preferences/routes';
import { qrCodeRoutes } from '../features/qrCodes/routes';
import { supplierRoutes } from '../features/supplierFeed/routes';
import type { RequestContext } from './api';

export const router = {
  accounts: accountRoutes,
  approvals: approvalRoutes,
  auth: authRoutes,
  bank: bankRoutes,
  changes: changeRoutes,
  discounts: discountRoutes,
  exports: exportRoutes,
  invoiceQueries: invoiceQueryRoutes,
  invoices: invoiceRoutes,
  payees: { ...payeeRoutes, deletePayee: deletePayeeRoute },
  payments: paymentRoutes,
  preferences: preferenceRoutes,
  pricing: pricingRoutes,
  qrCodes: qrCodeRoutes,
  supplier: supplierRoutes,
} satisfies Router<typeof contract, RequestContext>;
