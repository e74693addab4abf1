import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useActiveEvents } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { StaticData } from '../../../shared/api/types';
import { showToast } from '../../../shared/components/Toast';
import type { MapSelection, RootStackParamList } from '../../../shared/types/navigation';
import { findMapItem, getMapItems, type MapItem } from '../utils/mapItems';

interface MapSelectionState {
  items: MapItem[];
  selectedItem: MapItem | undefined;
  selectItem: (selection: MapSelection) => void;
  clearSelection: () => void;
}

/**
 * Undefined without road data. The query shares the structure of what `select` returns, so a
 * clock tick that changes nothing keeps the same array, and the markers are not laid out again.
 */
function useMapItems(): MapItem[] | undefined {
  const { queries } = useAppStore();
  const events = useActiveEvents();
  const nowMs = useServerNowMs();
  const select = useCallback(
    (staticData: StaticData) => getMapItems(staticData, events, nowMs),
    [events, nowMs],
  );
  return useQuery({ ...queries.staticData, select }).data;
}

/** The map's items and the selected one, which is kept in Home's `selection` route parameter. */
export function useMapSelection(): MapSelectionState {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Home'>>();
  const selection = useRoute<RouteProp<RootStackParamList, 'Home'>>().params?.selection;
  const items = useMapItems();
  const selectedItem = items && selection && findMapItem(items, selection);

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

  return { items: items ?? [], selectedItem, selectItem, clearSelection };
}
