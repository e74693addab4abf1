import { memo, type ReactElement, useMemo } from 'react';

import type { SegmentSpan } from '../../../domain/road/carriageway';
import { useSections } from '../../../hooks/useRoadData';
import { colors } from '../../../shared/constants/theme';
import { SECTION_STATE_COLORS } from '../../../shared/constants/trafficAppearance';
import type { MapComponents, MapPolylineProps } from '../../../shared/services';
import { CARRIAGEWAY_WIDTH_DP, getCarriagewayPath } from '../utils/carriageways';
import { POLYLINE_LAYERS } from './mapLayers';

/** A dark outline that separates the road from the base map's own roads. */
const CASING_WIDTH_DP = CARRIAGEWAY_WIDTH_DP + 4;

function RoadPolyline({ map, ...props }: MapPolylineProps & { map: MapComponents }): ReactElement {
  return <map.Polyline {...props} />;
}

/** Redraws only when its colour or shape changes, not with every poll. */
const MemoizedPolyline = memo(RoadPolyline);

interface CarriagewayProps {
  map: MapComponents;
  spans: SegmentSpan[];
  zoom: number;
}

export function Carriageway({ map, spans, zoom }: CarriagewayProps): ReactElement {
  const path = useMemo(
    () =>
      getCarriagewayPath(
        spans.map(span => span.segment),
        zoom,
      ),
    [spans, zoom],
  );
  const states = new Map(useSections().map(({ segment, state }) => [segment.id, state]));

  return (
    <>
      <MemoizedPolyline
        map={map}
        coordinates={path.coordinates}
        color={colors.background}
        widthDp={CASING_WIDTH_DP}
        zIndex={POLYLINE_LAYERS.casing}
      />
      {[...path.coordinatesBySegmentId].map(([segmentId, coordinates]) => (
        <MemoizedPolyline
          key={segmentId}
          map={map}
          coordinates={coordinates}
          color={SECTION_STATE_COLORS[states.get(segmentId) ?? 'stale']}
          widthDp={CARRIAGEWAY_WIDTH_DP}
          zIndex={POLYLINE_LAYERS.section}
        />
      ))}
    </>
  );
}
