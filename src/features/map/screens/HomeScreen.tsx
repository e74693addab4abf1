import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { useServices } from '../../../hooks/useRuntime';
import { mapColors } from '../../../shared/constants/theme';
import { DetailSheet } from '../components/DetailSheet';
import { HomeHeader } from '../components/HomeHeader';
import { HomePanel } from '../components/HomePanel';
import { LocateButton } from '../components/LocateButton';
import { MapButtons } from '../components/MapButtons';
import { MapPlaceholder } from '../components/MapPlaceholder';
import { RoadMap } from '../components/RoadMap';
import { useHomeLayout } from '../hooks/useHomeLayout';
import type { MapFocus } from '../hooks/useMapCamera';
import { useMapSelection } from '../hooks/useMapSelection';

const ROAD_FOCUS: MapFocus = { kind: 'road' };
const FREE_FOCUS: MapFocus = { kind: 'free' };
/** Used until the first sheet has been measured. */
const ESTIMATED_SHEET_HEIGHT_DP = 340;

export function HomeScreen(): ReactElement {
  const { map } = useServices();
  const { data: staticData } = useStaticDataQuery();
  const { items, selectedItem, groupedEvents, selectItem, clearSelection } = useMapSelection();
  const layout = useHomeLayout();
  const [focus, setFocus] = useState<MapFocus>(ROAD_FOCUS);
  const [sheetHeightDp, setSheetHeightDp] = useState(ESTIMATED_SHEET_HEIGHT_DP);

  const isSheetOpen = selectedItem !== undefined;
  const hasRoad = staticData !== undefined && staticData.segments.length > 0;

  return (
    <View onLayout={layout.onScreenLayout} style={styles.screen}>
      {hasRoad && (
        <RoadMap
          map={map}
          staticData={staticData}
          items={items}
          selectedItem={selectedItem}
          viewport={layout.viewport}
          focus={focus}
          onGesture={() => setFocus(FREE_FOCUS)}
          onItemPress={selectItem}
          onMapPress={clearSelection}
        />
      )}
      <HomeHeader isSheetOpen={isSheetOpen} onLayout={layout.onHeaderLayout} />
      <View style={styles.mapArea}>
        {!hasRoad && <MapPlaceholder isCompact={layout.isCompact} />}
      </View>
      <MapButtons
        isSheetOpen={isSheetOpen}
        locateButton={hasRoad && <LocateButton focus={focus} onFocusChange={setFocus} />}
      />
      <View onLayout={layout.onFooterLayout}>
        {isSheetOpen ? (
          <View style={{ height: Math.min(sheetHeightDp, layout.maxSheetHeightDp) }} />
        ) : (
          <HomePanel isCompact={layout.isCompact} />
        )}
      </View>
      {staticData && selectedItem && (
        <DetailSheet
          item={selectedItem}
          groupedEvents={groupedEvents}
          onSelect={selectItem}
          staticData={staticData}
          maxHeightDp={layout.maxSheetHeightDp}
          onHeightChange={setSheetHeightDp}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  mapArea: { flex: 1, pointerEvents: 'box-none' },
});
