import type { Translation } from '../../translation';
import type { discounts as english } from '../en/discounts';

export const discounts: Translation<typeof english> = {};
