import { appContract } from './appContract';
import { bankContract } from './bank';
import { supplierContract } from './supplier';

export const contract = { ...appContract, bank: bankContract, supplier: supplierContract };
