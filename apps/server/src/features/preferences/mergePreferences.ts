import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '@bank/contract';
import * as v from 'valibot';

const { entries } = preferencesSchema;

/** Drops widgets that this release lacks, and appends those that it added. */
function mergeWidgets(storedValue: unknown): unknown {
  const widgets = v.is(v.array(v.unknown()), storedValue)
    ? storedValue.filter((widget) => v.is(entries.widgets.item, widget))
    : [];
  const addedWidgets = DEFAULT_PREFERENCES.widgets.filter(({ key }) => !widgets.some((widget) => widget.key === key));
  if (addedWidgets.length === 0) return widgets;
  const orderedWidgets = [...widgets.toSorted((left, right) => left.order - right.order), ...addedWidgets];
  return orderedWidgets.map((widget, order) => ({ ...widget, order }));
}

const storedPreferencesSchema = v.object({
  widgets: v.fallback(entries.widgets, DEFAULT_PREFERENCES.widgets),
  theme: v.fallback(entries.theme, DEFAULT_PREFERENCES.theme),
  defaultAccountId: v.fallback(entries.defaultAccountId, DEFAULT_PREFERENCES.defaultAccountId),
  language: v.fallback(entries.language, DEFAULT_PREFERENCES.language),
  cashToKeep: v.fallback(entries.cashToKeep, DEFAULT_PREFERENCES.cashToKeep),
  notifications: v.fallback(entries.notifications, DEFAULT_PREFERENCES.notifications),
});

/** Reads `settings` of any release. A setting that is missing or no longer valid takes its default. */
export function mergePreferences(settings: Record<string, unknown>): Preferences {
  return v.parse(storedPreferencesSchema, {
    ...settings,
    widgets: mergeWidgets(settings.widgets),
    notifications: Object.assign({}, DEFAULT_PREFERENCES.notifications, settings.notifications),
  });
}
