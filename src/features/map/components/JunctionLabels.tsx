import { Fragment, type ReactElement, useMemo } from 'react';

import type { RoadNetwork } from '../../../domain/road/network';
import { mapColors } from '../../../shared/constants/theme';
import type { MapComponents } from '../../../shared/services';
import { layOutJunctionLabels } from '../utils/junctionLabels';
import { POLYLINE_LAYERS } from './mapLayers';

const LEADER_WIDTH_DP = 1;

interface JunctionLabelsProps extends Pick<Required<MapComponents>, 'Label' | 'Polyline'> {
  network: RoadNetwork;
  zoom: number;
}

export function JunctionLabels({
  Label,
  Polyline,
  network,
  zoom,
}: JunctionLabelsProps): ReactElement[] {
  const labels = useMemo(() => layOutJunctionLabels(network, zoom), [network, zoom]);
  return labels.map(({ name, coordinates, leaderCoordinates }) => (
    <Fragment key={name}>
      <Polyline
        coordinates={leaderCoordinates}
        color={mapColors.road}
        widthDp={LEADER_WIDTH_DP}
        zIndex={POLYLINE_LAYERS.leader}
      />
      <Label coordinates={coordinates} text={name} />
    </Fragment>
  ));
}
