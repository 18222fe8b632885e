/** Three lines of a statement. scripts/generatePhoneIcons.ts renders the store images from these values. */
export const BRAND_MARK = { gridSize: 32, cornerRadius: 8, path: 'M9 11h14M9 16h14M9 21h8', strokeWidth: 2.5 };
