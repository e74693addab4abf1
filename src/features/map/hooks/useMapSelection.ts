import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../shared/components/Toast';
import { useNowMs } from '../../../shared/hooks/useNowMs';
import type { MapSelection, RootStackParamList } from '../../../shared/types/navigation';
import { useActiveEvents, useStaticDataQuery } from '../../../store/hooks/useRoadData';
import { findMapItem, getMapItems, type MapItem } from '../utils/mapItems';

interface MapSelectionState {
  items: MapItem[];
  selectedItem: MapItem | undefined;
  selectItem: (selection: MapSelection) => void;
  clearSelection: () => void;
}

/** The map's items and the selected one, which is kept in Home's `selection` route parameter. */
export function useMapSelection(): MapSelectionState {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList, 'Home'>>();
  const selection = useRoute<RouteProp<RootStackParamList, 'Home'>>().params?.selection;
  const { data: staticData } = useStaticDataQuery();
  const events = useActiveEvents();
  const nowMs = useNowMs();

  const items = useMemo(
    () => (staticData ? getMapItems(staticData, events, nowMs) : []),
    [staticData, events, nowMs],
  );
  const selectedItem = selection && findMapItem(items, selection);

  const selectItem = useCallback(
    (next: MapSelection) => navigation.setParams({ selection: next }),
    [navigation],
  );
  const clearSelection = useCallback(
    () => navigation.setParams({ selection: undefined }),
    [navigation],
  );

  const isItemMissing = Boolean(staticData && selection && !selectedItem);
  useEffect(() => {
    if (isItemMissing) {
      clearSelection();
      if (navigation.isFocused()) {
        showToast(t('map.itemRemoved'));
      }
    }
  }, [isItemMissing, clearSelection, navigation, t]);

  return { items, selectedItem, selectItem, clearSelection };
}
