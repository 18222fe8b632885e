import type { Translation } from '../../translation';
import type { exportTexts as english } from '../en/exports';

export const exportTexts: Translation<typeof english> = {};
