import { useTranslation } from '@bank/client/i18n';
import {
  moveWidget,
  setWidgetVisibility,
  sortWidgets,
  usePreferences,
  useUpdatePreferences,
} from '@bank/client/preferences';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { AccessibilityInfo } from 'react-native';
import { Checkbox, IconButton, ListRow, Panel } from '../../ui';

const MOVES = [
  { offset: -1, icon: ChevronUp, labelKey: 'settings.moveUp' },
  { offset: 1, icon: ChevronDown, labelKey: 'settings.moveDown' },
] as const;

export function WidgetsPanel({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const widgets = sortWidgets(usePreferences().widgets);
  const updatePreferences = useUpdatePreferences();
  return (
    <Panel>
      {widgets.map(({ key, visible }, index) => {
        const name = t(`settings.widgets.${key}`);
        return (
          <ListRow
            key={key}
            title={name}
            titleColor={visible ? 'text' : 'textMuted'}
            leadingControl={
              <Checkbox
                label={t('settings.showWidget', { name })}
                isChecked={visible}
                isDisabled={isDisabled}
                onChange={(isChecked) => updatePreferences({ widgets: setWidgetVisibility(widgets, key, isChecked) })}
              />
            }
            trailingControl={MOVES.map(({ offset, icon, labelKey }) => (
              <IconButton
                key={offset}
                icon={icon}
                label={t(labelKey, { name })}
                isDisabled={isDisabled || widgets[index + offset] === undefined}
                onPress={() => {
                  updatePreferences({ widgets: moveWidget(widgets, key, offset) });
                  AccessibilityInfo.announceForAccessibility(
                    t('settings.widgetMoved', { name, position: index + offset + 1 }),
                  );
                }}
              />
            ))}
          />
        );
      })}
    </Panel>
  );
}
