import type { Translation } from '../../translation';
import type { invoices as english } from '../en/invoices';

export const invoices: Translation<typeof english> = {};
