import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteArea } from '@/hooks/areaActions';
import { useArea } from '@/hooks/useArea';
import { formatParentNames, getAreaNames } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { moveSavedArea, type SavedArea, useSavedAreas } from '@/stores/savedAreas';
import { updateSettings } from '@/stores/settings';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { BadgeRadio } from './BadgeRadio';
import { ManagedRow, type RowAction } from './ManagedRow';
import { SwipeToDelete } from './SwipeToDelete';
import { TemperatureRow } from './TemperatureRow';

function useMoveActions(index: number): RowAction[] {
  const messages = useMessages(areaMessages);
  const rowCount = useSavedAreas((state) => state.savedAreas.length);
  return [
    { name: 'moveUp', label: messages.moveUp, toIndex: index - 1 },
    { name: 'moveDown', label: messages.moveDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount)
    .map(({ name, label, toIndex }) => ({
      name,
      label,
      run() {
        moveSavedArea(index, toIndex);
        AccessibilityInfo.announceForAccessibility(messages.moved(toIndex + 1, rowCount));
      },
    }));
}

/** Screen readers skip the handle and use the row's move actions. */
function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon name="drag-handle" color="secondaryText" />
      </View>
    </Sortable.Handle>
  );
}

/** A saved area. One whose code has left the catalogue has a delete button in place of its badge choice. */
export function SavedAreaRow({ savedArea, index }: { savedArea: SavedArea; index: number }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(areaMessages);
  const { areaCode } = savedArea;
  const area = useArea(areaCode);
  const name = area ? getAreaNames(area, language).neighbourhood : messages.unavailableArea;
  const deleteArea = useDeleteArea();
  const deleteRow = (): void => deleteArea(savedArea, name);
  const actions = [...useMoveActions(index), { name: 'delete', label: messages.delete, run: deleteRow }];
  const badgeAction = {
    name: 'showOnBadge',
    label: messages.showOnBadge,
    run: () => updateSettings({ badgeSource: areaCode }),
  };

  return (
    <SwipeToDelete onDelete={deleteRow}>
      {area ? (
        <TemperatureRow
          area={area}
          areaKey={areaCode}
          name={name}
          detail={formatParentNames(area, language)}
          actions={[badgeAction, ...actions]}
        >
          <BadgeRadio areaKey={areaCode} name={name} />
          <DragHandle />
        </TemperatureRow>
      ) : (
        <ManagedRow areaKey={areaCode} name={name} detail={messages.unavailableAreaHint} actions={actions}>
          <IconButton icon="delete-outline" size={24} label={messages.delete} onPress={deleteRow} />
          <DragHandle />
        </ManagedRow>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
