import { useTranslation } from '@bank/client/i18n';
import {
  moveWidget,
  setWidgetVisibility,
  sortWidgets,
  usePreferences,
  useUpdatePreferences,
} from '@bank/client/preferences';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { IconButton } from '../../ui/Button';
import { SwitchRow } from '../../ui/Choices';
import { ListCard } from '../../ui/Rows';

export function WidgetSettings() {
  const { t } = useTranslation();
  const { widgets } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <ListCard>
      {sortWidgets(widgets).map(({ key, visible }, index) => {
        const name = t(`settings.widgets.${key}`);
        return (
          <SwitchRow
            key={key}
            label={name}
            isChecked={visible}
            onChange={(isVisible) => updatePreferences({ widgets: setWidgetVisibility(widgets, key, isVisible) })}
          >
            <IconButton
              icon={ArrowUp}
              label={t('settings.moveUp', { name })}
              isDisabled={index === 0}
              onClick={() => updatePreferences({ widgets: moveWidget(widgets, key, -1) })}
            />
            <IconButton
              icon={ArrowDown}
              label={t('settings.moveDown', { name })}
              isDisabled={index === widgets.length - 1}
              onClick={() => updatePreferences({ widgets: moveWidget(widgets, key, 1) })}
            />
          </SwitchRow>
        );
      })}
    </ListCard>
  );
}
