import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveEvents } from '../../../hooks/useRoadData';
import type { TrafficEvent } from '../../../shared/api/types';
import { showToast } from '../../../shared/components/Toast';
import type { MapSelection, RootStackParamList } from '../../../shared/types/navigation';
import { findMapItem, type MapItem } from '../utils/mapItems';
import { useMapItems } from './useMapItems';

interface MapSelectionState {
  items: MapItem[];
  selectedItem: MapItem | undefined;
  /** The events that shared the selected event's marker, and are still active. */
  groupedEvents: TrafficEvent[];
  selectItem: (selection: MapSelection) => void;
  clearSelection: () => void;
}

/** The map's items and the selected one, which is kept in Home's `selection` route parameter. */
export function useMapSelection(): MapSelectionState {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Home'>>();
  const selection = useRoute<RouteProp<RootStackParamList, 'Home'>>().params?.selection;
  const items = useMapItems(selection);
  const selectedItem = items && selection && findMapItem(items, selection);
  const groupedEvents = useActiveEvents().filter(({ id }) =>
    selection?.groupedEventIds?.includes(id),
  );

  const selectItem = useCallback(
    (next: MapSelection) => navigation.setParams({ selection: next }),
    [navigation],
  );
  const clearSelection = useCallback(
    () => navigation.setParams({ selection: undefined }),
    [navigation],
  );

  const isItemMissing = Boolean(items && selection && !selectedItem);
  useEffect(() => {
    if (isItemMissing) {
      clearSelection();
      if (navigation.isFocused()) {
        showToast(t('map.itemRemoved'));
      }
    }
  }, [isItemMissing, clearSelection, navigation, t]);

  return { items: items ?? [], selectedItem, groupedEvents, selectItem, clearSelection };
}
