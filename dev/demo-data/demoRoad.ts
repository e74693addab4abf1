import CheapRuler from 'cheap-ruler';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findNearestRoadPoint, getRoadIndex } from '../../src/domain/roadGeometry';
import type { CheckpointKind, Direction, Road, RoadSegment } from '../../src/shared/api/types';
import type { Coordinates } from '../../src/shared/types/geo';

export const DEMO_ROAD_FILE = path.join(__dirname, 'demo-road.geojson');

const MAX_SITE_DISTANCE_M = 200;

type LngLat = [number, number];

interface Feature<Properties, Position = LngLat> {
  properties: Properties;
  geometry: { coordinates: Position };
}

interface FeaturesByType {
  carriageway: Feature<{ direction: Direction; destination: string }, LngLat[]>;
  junction: Feature<{ name: string; km: number }>;
  checkpoint: Feature<{ id: string; direction: Direction; kind: CheckpointKind; limitKmh: number }>;
  camera: Feature<{ id: string; direction: Direction; name: string }>;
  service_area: Feature<{ id: string; direction: Direction; name: string }>;
}

type SiteType = 'checkpoint' | 'camera' | 'service_area';

interface RoadFile extends Pick<Road, 'name' | 'attribution' | 'provinces'> {
  features: Feature<{ type: string }, unknown>[];
}

const roadFile = JSON.parse(readFileSync(DEMO_ROAD_FILE, 'utf8')) as RoadFile;

function getFeatures<Type extends keyof FeaturesByType>(type: Type): FeaturesByType[Type][] {
  const features: unknown[] = roadFile.features.filter(
    ({ properties }) => properties.type === type,
  );
  return features as FeaturesByType[Type][];
}

function getSlug(text: string): string {
  return text.toLowerCase().replace(/\W+/g, '-');
}

/** In the demo file, junctions are in km order, and km increases in direction W. */
function splitAtJunctions({ properties, geometry }: FeaturesByType['carriageway']): RoadSegment[] {
  const { direction } = properties;
  const junctions = direction === 'W' ? getFeatures('junction') : getFeatures('junction').reverse();
  return junctions.flatMap((start, index) => {
    const end = junctions[index + 1];
    if (!end) {
      return [];
    }
    const ruler = new CheapRuler(start.geometry.coordinates[1]);
    const line = ruler.lineSlice(
      start.geometry.coordinates,
      end.geometry.coordinates,
      geometry.coordinates,
    );
    return {
      id: getSlug(`${direction} ${start.properties.name} ${end.properties.name}`),
      fromJunction: start.properties.name,
      toJunction: end.properties.name,
      branch: null,
      direction,
      startKm: start.properties.km,
      endKm: end.properties.km,
      polyline: line.map(([lng, lat]): [number, number] => [lat, lng]),
    };
  });
}

function getDestination(direction: Direction): string {
  const carriageways = getFeatures('carriageway').map(feature => feature.properties);
  return carriageways.find(carriageway => carriageway.direction === direction)?.destination ?? '';
}

export const DEMO_ROAD: Road = {
  name: roadFile.name,
  attribution: roadFile.attribution,
  provinces: roadFile.provinces,
  destinations: { E: getDestination('E'), W: getDestination('W') },
  branches: [],
  timeZone: 'Europe/Rome',
};

export const DEMO_SEGMENTS = getFeatures('carriageway').flatMap(splitAtJunctions);

/** The features of one type, each with its coordinates and its km. */
export function getDemoSites<Type extends SiteType>(
  type: Type,
): (FeaturesByType[Type]['properties'] & Coordinates & { branch: null; km: number })[] {
  const roadIndex = getRoadIndex(DEMO_SEGMENTS);
  return getFeatures(type).map(({ properties, geometry }) => {
    const [lng, lat] = geometry.coordinates;
    const { id, direction } = properties;
    const match = findNearestRoadPoint(roadIndex, { lat, lng }, MAX_SITE_DISTANCE_M, direction);
    if (!match) {
      throw new Error(`Feature "${id}" is over ${MAX_SITE_DISTANCE_M} m from the demo road`);
    }
    return { ...properties, lat, lng, branch: null, km: Number(match.km.toFixed(3)) };
  });
}
