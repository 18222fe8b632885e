import * as v from 'valibot';
import { createListSchema, idSchema, moneyInputSchema } from './common';
import { defineProcedure, SESSION, SESSION_WRITE } from './procedure';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The locale that formats amounts and dates for each language, on screen, in SMS and in exports. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR' };

export const THEMES = ['system', 'light', 'dark'] as const;
const WIDGET_KEYS = ['balances', 'invoices', 'discounts', 'approvals'] as const;
export type WidgetKey = (typeof WIDGET_KEYS)[number];

const MAX_CASH_TO_KEEP_COUNT = 100;

export const preferencesSchema = v.object({
  widgets: v.pipe(
    createListSchema(
      v.object({
        key: v.picklist(WIDGET_KEYS),
        visible: v.boolean(),
        order: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
      }),
      WIDGET_KEYS.length,
      WIDGET_KEYS.length,
    ),
    v.check(
      (widgets) => new Set(widgets.map(({ key }) => key)).size === widgets.length,
      'Invalid widgets: Expected each key once',
    ),
  ),
  theme: v.picklist(THEMES),
  defaultAccountId: v.nullable(idSchema),
  language: v.picklist(LANGUAGES),
  /** What a payment run leaves in each account. */
  cashToKeep: createListSchema(v.object({ accountId: idSchema, amount: moneyInputSchema }), 0, MAX_CASH_TO_KEEP_COUNT),
  notifications: v.object({
    approvalNeeded: v.boolean(),
    paymentFailed: v.boolean(),
    queryAnswered: v.boolean(),
    discountReminder: v.boolean(),
  }),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  widgets: WIDGET_KEYS.map((key, order) => ({ key, visible: true, order })),
  theme: 'system',
  defaultAccountId: null,
  language: 'en',
  cashToKeep: [],
  notifications: { approvalNeeded: true, paymentFailed: true, queryAnswered: true, discountReminder: true },
};

export const preferencesContract = {
  getPreferences: defineProcedure('GET', '/api/preferences', SESSION, "Get the user's preferences").output(
    preferencesSchema,
  ),
  updatePreferences: defineProcedure('PATCH', '/api/preferences', SESSION_WRITE, 'Change the given preferences')
    .input(v.partial(preferencesSchema))
    .output(preferencesSchema),
};
