import type { Translation } from '../../translation';
import type { queries as english } from '../en/queries';

export const queries: Translation<typeof english> = {};
