import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { getPointsAhead, type RoadPosition } from '../../../domain/road/position';
import { useAlerts, useTracking } from '../../../hooks/useAppStore';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import type { Road, StaticData } from '../../../shared/api/types';
import { colors, spacing } from '../../../shared/constants/theme';
import { CAMERA_ICON, SERVICE_AREA_ICON } from '../../../shared/constants/trafficAppearance';
import { AlertCard, useHasAlert } from '../../alerts/components/AlertCard';
import { DistanceTile } from '../components/DistanceTile';
import { DrivingHeader } from '../components/DrivingHeader';
import { EventTile } from '../components/EventTile';
import { MemoizedNextCameraTile } from '../components/NextCameraTile';
import { OfflineBadge } from '../components/OfflineBadge';
import { SectionTiles } from '../components/SectionTiles';
import { UpcomingBar } from '../components/UpcomingBar';
import { useDrivingSession } from '../hooks/useDrivingSession';

const SHORT_PORTRAIT_HEIGHT_DP = 720;
const SLOT_HEIGHT_DP = 244;
const SHORT_SLOT_HEIGHT_DP = 216;
const SHORT_LANDSCAPE_HEIGHT_DP = 380;

/** An alert replaces the three tiles, or only the event's while it is collapsed. */
function TilesOrAlert({ road, position }: { road: Road; position: RoadPosition }): ReactElement {
  const hasAlert = useHasAlert();
  const isCollapsed = useAlerts(alerts => alerts.isCollapsed);
  return (
    <>
      {(!hasAlert || isCollapsed) && <SectionTiles position={position} />}
      {hasAlert ? (
        <AlertCard layout={isCollapsed ? 'tile' : 'full'} />
      ) : (
        <EventTile road={road} position={position} />
      )}
    </>
  );
}

interface DrivingDisplayProps {
  staticData: StaticData;
  position: RoadPosition;
}

function DrivingDisplay({ staticData, position }: DrivingDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const isLandscape = width > height;
  const isShort = height < (isLandscape ? SHORT_LANDSCAPE_HEIGHT_DP : SHORT_PORTRAIT_HEIGHT_DP);
  const [nextCamera] = getPointsAhead(staticData.cameras, position);
  const [nextServiceArea] = getPointsAhead(staticData.serviceAreas, position);

  return (
    <View style={[styles.display, isLandscape && styles.row]}>
      <View style={[styles.column, isLandscape && styles.landscapeMain]}>
        <DrivingHeader road={staticData.road} position={position} isCompact={isShort} />
        <View style={[styles.column, isLandscape ? styles.fill : getPortraitSlotStyle(isShort)]}>
          <TilesOrAlert road={staticData.road} position={position} />
        </View>
      </View>
      <View style={[styles.column, styles.fill]}>
        <OfflineBadge />
        <MemoizedNextCameraTile camera={nextCamera?.item} />
        <View style={[styles.row, styles.wrap]}>
          <DistanceTile
            icon={CAMERA_ICON}
            label={t('driving.nextCamera')}
            emptyLabel={t('driving.noCamera')}
            distanceM={nextCamera?.distanceM}
          />
          <DistanceTile
            icon={SERVICE_AREA_ICON}
            label={t('driving.serviceArea')}
            emptyLabel={t('driving.noServiceArea')}
            distanceM={nextServiceArea?.distanceM}
          />
        </View>
        {!isShort && <UpcomingBar staticData={staticData} position={position} />}
      </View>
    </View>
  );
}

/** The tiles and the alert that replaces them share one height, so that nothing else moves. */
function getPortraitSlotStyle(isShort: boolean): { minHeight: number } {
  return { minHeight: isShort ? SHORT_SLOT_HEIGHT_DP : SLOT_HEIGHT_DP };
}

export function DrivingScreen(): ReactElement {
  const position = useTracking(tracking => tracking.position);
  const { data: staticData } = useStaticDataQuery();
  useDrivingSession();

  return (
    <SafeAreaView style={styles.screen}>
      {position && staticData && <DrivingDisplay staticData={staticData} position={position} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  display: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  // At least as wide as on the narrowest phone in portrait. Not `flex`, whose share of the free
  // space Yoga adds to `minWidth`.
  landscapeMain: { width: '50%', minWidth: 336 },
});
