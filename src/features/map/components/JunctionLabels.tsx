import { Fragment, type ReactElement, useMemo } from 'react';

import type { RoadNetwork } from '../../../domain/road/network';
import { colors, withOpacity } from '../../../shared/constants/theme';
import type { MapComponents } from '../../../shared/services';
import { layOutJunctionLabels } from '../utils/junctionLabels';
import { POLYLINE_LAYERS } from './mapLayers';

const LEADER_WIDTH_DP = 1;
const LEADER_COLOR = withOpacity(colors.textMuted, 0.5);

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
        color={LEADER_COLOR}
        widthDp={LEADER_WIDTH_DP}
        zIndex={POLYLINE_LAYERS.leader}
      />
      <Label coordinates={coordinates} text={name} />
    </Fragment>
  ));
}
