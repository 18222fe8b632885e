import type { Translation } from '../../translation';
import type { desktop as english } from '../en/desktop';

export const desktop: Translation<typeof english> = {};
