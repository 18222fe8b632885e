import type { Preferences, WidgetKey } from '@bank/contract';

type Widgets = Preferences['widgets'];

export function sortWidgets(widgets: Widgets): Widgets {
  return [...widgets].sort((left, right) => left.order - right.order);
}

export function moveWidget(widgets: Widgets, key: WidgetKey, offset: -1 | 1): Widgets {
  const sortedWidgets = sortWidgets(widgets);
  const index = sortedWidgets.findIndex((widget) => widget.key === key);
  sortedWidgets.splice(Math.max(0, index + offset), 0, ...sortedWidgets.splice(index, 1));
  return sortedWidgets.map((widget, order) => ({ ...widget, order }));
}

export function setWidgetVisibility(widgets: Widgets, key: WidgetKey, visible: boolean): Widgets {
  return widgets.map((widget) => (widget.key === key ? { ...widget, visible } : widget));
}
