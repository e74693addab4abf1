import type { Feature, FeatureCollection, Geometry, Point } from 'geojson';
import L from 'leaflet';

import { colors, mapColors } from '../../../src/shared/constants/theme';
import baseMapText from './demo-base-map.geojson?raw';

type ShapeType = 'sea' | 'forest' | 'urban' | 'river' | 'road';
type TownRank = 1 | 2 | 3;
type Town = Feature<
  Point,
  { type: 'town'; name: string; rank: TownRank; labelOffset?: L.PointTuple }
>;
type Shape = Feature<Geometry, { type: ShapeType }>;

/** Two of Leaflet's own panes, both below the app's polylines. */
const SHAPE_PANE = 'tilePane';
const LABEL_PANE = 'overlayPane';
const TOWN_MIN_ZOOMS: Record<TownRank, number> = { 1: 0, 2: 8.3, 3: 10 };
/** In pixels from the town. A town's own `labelOffset` keeps its name clear of the road. */
const DEFAULT_LABEL_OFFSET: L.PointTuple = [0, 16];

const SHAPE_STYLES: Record<ShapeType, L.PathOptions> = {
  sea: { stroke: false, fillColor: mapColors.water, fillOpacity: 1 },
  forest: { stroke: false, fillColor: mapColors.park, fillOpacity: 1 },
  urban: { stroke: false, fillColor: mapColors.builtUp, fillOpacity: 1 },
  river: { color: colors.info, opacity: 0.18, weight: 2 },
  road: { color: mapColors.road, weight: 1.5 },
};

const features = (JSON.parse(baseMapText) as FeatureCollection).features as (Town | Shape)[];

function isTown(feature: Town | Shape): feature is Town {
  return feature.properties.type === 'town';
}

function addTownLabel(map: L.Map, { geometry, properties }: Town): void {
  const { name, rank, labelOffset = DEFAULT_LABEL_OFFSET } = properties;
  const text = document.createElement('span');
  text.textContent = name;
  text.ariaHidden = 'true';
  text.style.color = rank === 1 ? colors.textSecondary : colors.textMuted;

  const icon = L.divIcon({
    html: text,
    className: `preview-map-town preview-map-town-rank-${rank}`,
    iconSize: [0, 0],
    iconAnchor: L.point(labelOffset).multiplyBy(-1),
  });
  const position = L.GeoJSON.coordsToLatLng(geometry.coordinates as L.PointTuple);
  L.marker(position, { icon, pane: LABEL_PANE, interactive: false, keyboard: false }).addTo(map);

  function updateVisibility(): void {
    text.hidden = map.getZoom() < TOWN_MIN_ZOOMS[rank];
  }
  map.on('zoomend', updateVisibility);
  updateVisibility();
}

/** Draws demo-base-map.geojson: approximate demo data, not a survey of the area. */
export function addBaseMap(map: L.Map): void {
  map.getContainer().style.background = mapColors.land;
  const renderer = L.svg({ pane: SHAPE_PANE, padding: 1 });

  for (const feature of features) {
    if (isTown(feature)) {
      addTownLabel(map, feature);
    } else {
      const style = { ...SHAPE_STYLES[feature.properties.type], renderer };
      L.geoJSON(feature, { style, interactive: false }).addTo(map);
    }
  }
}
